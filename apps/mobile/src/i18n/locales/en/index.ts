// One line an area: its name is the namespace.
export { default as archive } from './archive.json';
export { default as common } from './common.json';
export { default as device } from './device.json';
export { default as drawing } from './drawing.json';
export { default as editor } from './editor.json';
export { default as importing } from './importing.json';
export { default as inbox } from './inbox.json';
export { default as library } from './library.json';
export { default as outside } from './outside.json';
export { default as recordings } from './recordings.json';
export { default as sets } from './sets.json';
export { default as settings } from './settings.json';
export { default as shows } from './shows.json';
export { default as stage } from './stage.json';
export { default as sync } from './sync.json';
export { default as transcripts } from './transcripts.json';
export { default as tv } from './tv.json';
