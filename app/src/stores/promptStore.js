// The one short message, and the one question, that the app can have on screen.

import { create } from 'zustand';

export const usePrompts = create(() => ({ message: null, question: null }));

let messageId = 0;

// `action` is an optional { label, onPress }.
export const announce = (text, action) =>
  usePrompts.setState({ message: { id: ++messageId, text, action } });
export const dismissMessage = () => usePrompts.setState({ message: null });

// Takes { title, body, confirmLabel, destructive } and resolves to the driver's answer.
export const ask = (question) =>
  new Promise((resolve) => {
    const answer = (confirmed) => {
      usePrompts.setState({ question: null });
      resolve(confirmed);
    };
    usePrompts.setState({ question: { ...question, answer } });
  });
