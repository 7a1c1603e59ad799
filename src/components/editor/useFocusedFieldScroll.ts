import { useRef, type RefObject } from 'react';
import type { View } from 'react-native';

import type { TrackListRef } from './TrackList';

const FIELD_MARGIN = 40;

type FocusedFieldScroll = {
  /** The view at the top of the list's content that contains the fields. */
  headerRef: RefObject<View | null>;
  listRef: TrackListRef;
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
  const listRef: TrackListRef = useRef(null);

  function scrollToFocusedField(): void {
    if (headerRef.current) {
      focusedFieldRef.current?.measureLayout(headerRef.current, (_left, top, _width, height) => {
        const offset = top + height + FIELD_MARGIN - viewportHeightRef.current;
        listRef.current?.scrollToOffset({ offset: Math.max(0, offset) });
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

  return { headerRef, listRef, setViewportHeight, setFocusedField, scrollToFocusedField };
}
