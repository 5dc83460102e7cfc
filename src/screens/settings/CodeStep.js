import { useEffect, useState } from 'react';
import OtpInput from 'react-native-otp-textinput';
import { useTheme } from 'react-native-paper';

import { Button } from '../../components/Button.js';
import { ErrorText } from '../../components/ErrorText.js';
import { Field } from '../../components/Field.js';
import { Text } from '../../components/Text.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useAccountStore, useServices } from '../../hooks/useStores.js';
import { createStyles } from '../../theme/createStyles.js';
import { RADII } from '../../theme/metrics.js';
import { FONT_FAMILIES } from '../../theme/typography.js';

const CODE_LENGTH = 6;
const RESEND_DELAY_SECONDS = 60;

export function CodeStep({ email, onChangeEmail }) {
  // A new code remounts the form: empty field, no error, a new countdown.
  const [sentCount, setSentCount] = useState(1);
  return (
    <>
      <Text color="secondaryText" aria-live="polite">
        We sent {sentCount > 1 ? 'a new code' : 'a code'} to <Text>{email}</Text>. It works for 10
        minutes.
      </Text>
      <CodeForm key={`form:${sentCount}`} email={email} />
      <ResendButton
        key={`resend:${sentCount}`}
        email={email}
        onSent={() => setSentCount(sentCount + 1)}
      />
      <Button label="Use another email" onPress={onChangeEmail} />
    </>
  );
}

function CodeForm({ email }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const [code, setCode] = useState('');
  const verification = useAsyncAction(useAccountStore((state) => state.verifyCode));

  function changeCode(text) {
    setCode(text);
    if (text.length === CODE_LENGTH) verification.runAction(email, text);
  }

  return (
    <>
      <Field label="Code" errorMessage={verification.errorMessage}>
        {/* One cell holds all six digits: with six cells, the library keeps only the first digit
            of a pasted or autofilled code, and throws on a backspace after a skipped cell. */}
        <OtpInput
          aria-label="Code"
          inputCount={1}
          inputCellLength={CODE_LENGTH}
          keyboardType="number-pad"
          autoComplete="one-time-code"
          placeholder="––––––"
          placeholderTextColor={colors.secondaryText}
          autoFocus
          selectTextOnFocus
          maxFontSizeMultiplier={1.3}
          tintColor={colors.primary}
          textInputStyle={styles.input}
          handleTextChange={changeCode}
        />
      </Field>
      <Button
        label="Verify"
        variant="filled"
        disabled={code.length < CODE_LENGTH}
        isBusy={verification.isBusy}
        onPress={() => verification.runAction(email, code)}
      />
    </>
  );
}

function ResendButton({ email, onSent }) {
  const styles = useStyles();
  const { getTime } = useServices();
  const requestCode = useAccountStore((state) => state.requestCode);
  const [remainingSeconds, setRemainingSeconds] = useState(RESEND_DELAY_SECONDS);
  const request = useAsyncAction(() => requestCode(email).then(onSent));

  // Reads the clock, because timers stop while the user is in their mail app.
  useEffect(() => {
    const endTime = getTime() + RESEND_DELAY_SECONDS * 1000;
    const interval = setInterval(
      () => setRemainingSeconds(Math.max(0, Math.ceil((endTime - getTime()) / 1000))),
      1000,
    );
    return () => clearInterval(interval);
  }, [getTime]);

  if (remainingSeconds > 0) {
    return (
      <Text variant="detail" color="secondaryText" style={styles.countdown}>
        Send again in {remainingSeconds} s
      </Text>
    );
  }
  return (
    <>
      <ErrorText message={request.errorMessage} />
      <Button label="Send again" isBusy={request.isBusy} onPress={request.runAction} />
    </>
  );
}

const useStyles = createStyles((colors) => ({
  countdown: { paddingVertical: 14, textAlign: 'center' },
  input: {
    flex: 1,
    height: 64,
    margin: 0,
    borderWidth: 1,
    borderBottomWidth: 1,
    borderRadius: RADII.control,
    fontFamily: FONT_FAMILIES.semibold,
    fontWeight: 'normal',
    fontSize: 28,
    letterSpacing: 12,
    color: colors.text,
  },
}));
