export { expect } from '@playwright/test';
export { expectAccessible } from './accessibility';
export { mouseDrag, touchDrag } from './drag';
export { test } from './fixtures';
export { byId, capture, choose, eraseLibrary, expectRows, rowAt, rowTexts } from './screen';
