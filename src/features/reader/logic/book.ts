import {getSourceDirectory, type Source} from '@core/corpus';
import {getBookDirectory} from '@core/formats';

export function isBook({type}: Source): boolean {
  return type === 'epub' || type === 'audiobook';
}

export function getSourceBookDirectory(sourceId: string): string {
  return getBookDirectory(getSourceDirectory(sourceId));
}
