import type {ThemeName} from '../types/records';

export interface Palette {
  skyTop: string;
  skyBottom: string;
  card: string;
  edge: string;
  /** A sunken ground inside a card. */
  well: string;
  ink: string;
  inkSoft: string;
  action: string;
  actionEdge: string;
  onAction: string;
  /** The two operands, on the board and in the sum alike. */
  first: string;
  second: string;
  carry: string;
  good: string;
  bad: string;
  star: string;
}

export type Tone = keyof Palette;

export const PALETTES: Record<ThemeName, Palette> = {
  light: {
    skyTop: '#EDE9FE',
    skyBottom: '#FFF4E0',
    card: '#FFFFFF',
    edge: '#D9D3F2',
    well: '#F1EEFC',
    ink: '#221B45',
    inkSoft: '#5A5380',
    action: '#5B34D6',
    actionEdge: '#3F1FA3',
    onAction: '#FFFFFF',
    first: '#1552C9',
    second: '#B01E68',
    carry: '#964A00',
    good: '#0B6E43',
    bad: '#B3261E',
    star: '#B87200',
  },
  dark: {
    skyTop: '#241A5C',
    skyBottom: '#0D1230',
    card: '#252552',
    edge: '#41417F',
    well: '#191A3E',
    ink: '#F3F1FF',
    inkSoft: '#BDB8E6',
    action: '#B39BFF',
    actionEdge: '#7E61E0',
    onAction: '#1A1145',
    first: '#7CC4FF',
    second: '#FF9BCB',
    carry: '#FFC56B',
    good: '#67E3A5',
    bad: '#FF9C94',
    star: '#FFCB47',
  },
  ocean: {
    skyTop: '#BFE9F7',
    skyBottom: '#D3F7EC',
    card: '#FAFEFF',
    edge: '#A5D5E3',
    well: '#E4F5FA',
    ink: '#08303F',
    inkSoft: '#355E6D',
    action: '#066581',
    actionEdge: '#04465A',
    onAction: '#FFFFFF',
    first: '#1550BE',
    second: '#A8234F',
    carry: '#8C4600',
    good: '#0A683F',
    bad: '#AB231C',
    star: '#A56600',
  },
  sepia: {
    skyTop: '#F3E4C6',
    skyBottom: '#EBD5AE',
    card: '#FFF9EC',
    edge: '#D6BE93',
    well: '#F6ECD6',
    ink: '#3A2814',
    inkSoft: '#655036',
    action: '#8A4318',
    actionEdge: '#5F2C0D',
    onAction: '#FFF9EC',
    first: '#1D5391',
    second: '#96234F',
    carry: '#794A00',
    good: '#2A6128',
    bad: '#A0231A',
    star: '#9C6000',
  },
};

/** Dims the screen behind a dialogue. */
export const SCRIM = '#05061ACC';
