import { useRef, useState, type RefObject } from 'react';
import type { FlatList, View } from 'react-native';

const FIELD_MARGIN = 40;

export type ScrollableList = Pick<FlatList, 'scrollToOffset'>;

type FocusedFieldScroll = {
  /** The view at the top of the list's content that contains the fields. */
  headerRef: RefObject<View | null>;
  setList(list: ScrollableList | null): void;
  setViewportHeight(height: number): void;
  setFocusedField(field: View | null): void;
  scrollToFocusedField(): void;
};

/**
 * Keeps the focused field in view while the keyboard shrinks the list. KeyboardAwareScrollView
 * cannot do this here, because the draggable list does not accept another scroll component.
 */
export function useFocusedFieldScroll(): FocusedFieldScroll {
  const headerRef = useRef<View>(null);
  const focusedFieldRef = useRef<View | null>(null);
  const viewportHeightRef = useRef(0);
  const [list, setList] = useState<ScrollableList | null>(null);

  function scrollToFocusedField(): void {
    if (headerRef.current) {
      focusedFieldRef.current?.measureLayout(headerRef.current, (_left, top, _width, height) => {
        const offset = top + height + FIELD_MARGIN - viewportHeightRef.current;
        list?.scrollToOffset({ offset: Math.max(0, offset) });
      });
    }
  }

  function setViewportHeight(height: number): void {
    viewportHeightRef.current = height;
    scrollToFocusedField();
  }

  function setFocusedField(field: View | null): void {
    focusedFieldRef.current = field;
    scrollToFocusedField();
  }

  return { headerRef, setList, setViewportHeight, setFocusedField, scrollToFocusedField };
}
