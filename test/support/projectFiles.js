import {readFileSync} from 'node:fs';
import {DOMParser, onWarningStopParsing} from '@xmldom/xmldom';

export const ICON_PACKAGE =
  'node_modules/@react-native-vector-icons/material-design-icons';

export const read = path => readFileSync(path, 'utf8');

/** The attributes of every such element. It throws unless the XML is well formed. */
export function elements(path, tag) {
  const xml = new DOMParser({onError: onWarningStopParsing}).parseFromString(
    read(path),
    'text/xml',
  );
  return Array.from(xml.getElementsByTagName(tag), element =>
    Object.fromEntries(
      Array.from(element.attributes, ({localName, value}) => [
        localName,
        value,
      ]),
    ),
  );
}
