import { Button } from '../components/Button.js';
import { EmptyState } from '../components/EmptyState.js';
import { Page } from '../components/Page.js';
import { Screen } from '../components/Screen.js';
import { UserError } from '../domain/userError.js';
import { ThemeProvider } from '../theme/ThemeProvider.js';

/** Shown for a failed launch or a render error. It needs no store. */
export function FailureScreen({ error, resetErrorBoundary }) {
  return (
    <ThemeProvider>
      <Screen hasBottomInset>
        <Page>
          <EmptyState
            icon="alert-circle-outline"
            title="Something went wrong"
            message={
              error instanceof UserError ? error.message : 'Your records are safe on this device.'
            }
          >
            <Button label="Try again" variant="filled" onPress={() => resetErrorBoundary()} />
          </EmptyState>
        </Page>
      </Screen>
    </ThemeProvider>
  );
}
