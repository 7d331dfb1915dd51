import { BLANK_WRITING } from '@notebook/domain/writing/writing';
import { act, screen, waitFor } from '@testing-library/react-native';
import BodyPage from '@/components/editor/page/BodyPage';

/** Jest runs no web view, so a story stands in for the page and calls what the page would call. */
export const bodyPage = () => screen.UNSAFE_getByType(BodyPage).props;

export const expectBody = (body) =>
  waitFor(async () => expect((await bodyPage().readPage()).writing.body).toBe(body));

export function writeBody(body) {
  const { pageKey, onWrite } = bodyPage();
  act(() => onWrite(pageKey, { ...BLANK_WRITING, body }));
}
