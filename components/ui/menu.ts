import { Keyboard } from 'react-native';
import { create } from 'zustand';

import type { Glyph } from './Icon';

export type Question = { title: string; text: string; label: string; onPress: () => void; gentle?: boolean };

export type MenuItem = {
  icon: Glyph;
  label: string;
  onPress: () => void;
  /** Marks the row as destructive. Choosing it turns the menu into this question, so no caller can forget to ask. */
  confirm?: Pick<Question, 'title' | 'text' | 'gentle'> & { label?: string };
};

export type Menu = { title: string; text?: string; items: (MenuItem | false)[] };

export const useSheet = create<{ content?: Menu | Question }>(() => ({}));

const show = (content: Menu | Question) => {
  Keyboard.dismiss();
  useSheet.setState({ content });
};

export const showMenu: (menu: Menu) => void = show;
export const askFirst: (question: Question) => void = show;
export const closeSheet = () => useSheet.setState({ content: undefined });
