export { expect } from '@playwright/test';
export { expectAccessible } from './accessibility';
export { mouseDrag, touchDrag } from './drag';
export { test } from './fixtures';
export { byId, capture, expectRows, rowAt, rowTexts } from './screen';
