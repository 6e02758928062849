import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import type {DocumentStorage} from '../types/services';

// The name is the database's: changing it would lose every learner's progress.
export const deviceStorage: DocumentStorage = createAsyncStorage('headsum');
