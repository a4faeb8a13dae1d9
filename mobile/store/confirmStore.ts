import { create } from 'zustand';

export interface Question {
  title: string;
  body?: string;
  /** The verb on the button that says yes: "Delete", "Send". */
  action: string;
  destructive?: boolean;
}

export const useConfirmStore = create<{ asking: (Question & { answer(yes: boolean): void }) | null }>(() => ({
  asking: null,
}));

/** Asks before something that cannot be undone. */
export const confirm = (question: Question): Promise<boolean> =>
  new Promise((resolve) => {
    useConfirmStore.getState().asking?.answer(false);
    const answer = (yes: boolean): void => {
      useConfirmStore.setState({ asking: null });
      resolve(yes);
    };
    useConfirmStore.setState({ asking: { ...question, answer } });
  });
