import type {Schemas} from './types';

type Photo = Schemas['Photo'];

export function countPhotoBytes({base64}: Photo): number {
  return Math.floor((base64.length * 3) / 4);
}

export function toPhotoDataUri({contentType, base64}: Photo): string {
  return `data:${contentType};base64,${base64}`;
}
