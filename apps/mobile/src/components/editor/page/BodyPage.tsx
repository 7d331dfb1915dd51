'use dom';

import { useDOMImperativeHandle, type DOMImperativeFactory, type DOMProps } from 'expo/dom';
import { useEffect, useLayoutEffect, useRef, type Ref } from 'react';
import type { Page } from '@/services/editing/bitSession';
import { createPage, type RichPage } from './createPage';
import { PAGE_CSS } from './pageStyle';
import type { PageCommand, PageEvents, PageLook } from './protocol';

export interface BodyPageHandle {
  /** Missing on phones until the web view has loaded. */
  run?: (command: PageCommand) => void;
}

interface BodyPageProps extends PageEvents {
  ref: Ref<BodyPageHandle>;
  /** When it changes, the page is asked for again. */
  pageKey: string;
  /**
   * The text is asked for rather than passed: props cross on every render, and a web view that the
   * system has restarted must get today's text, not the one that it first opened with.
   */
  readPage: () => Promise<Page | undefined>;
  onShown: () => void;
  query: string;
  look: PageLook;
  label: string;
  placeholder: string;
  dom?: DOMProps;
}

/** A plain component in the browser; on phones Expo runs this same file in a web view. */
export default function BodyPage({ ref, ...props }: BodyPageProps) {
  const { pageKey, query, look, label, placeholder } = props;
  const scroller = useRef<HTMLDivElement>(null);
  const page = useRef<RichPage>(null);
  const latest = useRef(props);
  useLayoutEffect(() => {
    latest.current = props;
  });

  useDOMImperativeHandle(
    ref as Ref<DOMImperativeFactory>,
    () => ({ run: (command) => page.current?.run(command as unknown as PageCommand) }),
    [],
  );

  useEffect(() => {
    let isCurrent = true;
    void latest.current.readPage().then((shown) => {
      if (!isCurrent || !shown || !scroller.current) return;
      page.current ??= createPage(scroller.current, { label, placeholder }, () => latest.current);
      page.current.show(shown.key, shown.writing);
      if (query) page.current.reveal(query);
      latest.current.onShown();
    });
    return () => {
      isCurrent = false;
    };
  }, [pageKey, query, label, placeholder]);

  useEffect(
    () => () => {
      page.current?.destroy();
      page.current = null;
    },
    [],
  );

  const variables = Object.entries(look).map(([name, value]) => [`--${name}`, value]);
  return (
    <>
      <style href="bit-page" precedence="default">
        {PAGE_CSS}
      </style>
      <div ref={scroller} className="bit-page" style={Object.fromEntries(variables)} />
    </>
  );
}
