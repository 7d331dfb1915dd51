import { FIRST_VERSION_NAME } from '../versions/versionName';
import { BLANK_WRITING } from '../writing/writing';
import type { Bit } from './bit';
import type { Version } from './version';

export const blankVersion = (id: string, bitId: string, createdAt: number): Version => ({
  id,
  bitId,
  name: FIRST_VERSION_NAME,
  ...BLANK_WRITING,
  targetSec: null,
  createdAt,
});

export const blankBit = (id: string, activeVersionId: string, createdAt: number): Bit => ({
  id,
  title: '',
  cue: '',
  notes: '',
  status: 'idea',
  activeVersionId,
  labelIds: [],
  callbackToBitId: null,
  origin: 'own',
  creditedTo: null,
  importId: null,
  createdAt,
  updatedAt: createdAt,
});
