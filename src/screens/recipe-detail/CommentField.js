import { useState } from 'react';

import { DiscardGuard } from '../../components/DiscardGuard.js';
import { TextField } from '../../components/Field.js';
import { commentSchema } from '../../domain/marks.js';
import { useUserStore } from '../../hooks/useStores.js';

const validateText = (text) => commentSchema.safeParse(text).error?.issues[0].message;

/** Saves at every keystroke, so that leaving the screen or the app loses nothing. */
export function CommentField({ recipeId, comment }) {
  const saveComment = useUserStore((state) => state.saveComment);
  // Typed text that SQLite does not hold yet.
  const [unsavedText, setUnsavedText] = useState(null);
  const [hasSaveFailed, setHasSaveFailed] = useState(false);
  const text = unsavedText ?? comment;
  const errorMessage = validateText(text);

  async function changeText(nextText) {
    setUnsavedText(nextText);
    if (validateText(nextText)) return;
    const isSaved = await saveComment(recipeId, nextText);
    setHasSaveFailed(!isSaved);
    if (isSaved) setUnsavedText((latestText) => (latestText === nextText ? null : latestText));
  }

  return (
    <>
      <TextField
        label="My comment"
        placeholder="Your own tweaks, brands and reminders"
        multiline
        value={text}
        errorMessage={errorMessage}
        onChangeText={changeText}
      />
      <DiscardGuard
        isEnabled={Boolean(errorMessage) || hasSaveFailed}
        message="Your comment has not been saved."
      />
    </>
  );
}
