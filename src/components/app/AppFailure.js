import { text } from '../../i18n';
import { BrandHeader, Footer, MessageView, Screen } from '../layout';
import { Button, Text } from '../ui';

/** Replaces the whole app when stored data is unreadable or a screen fails to render. */
export function AppFailure({ title, message, actionTitle, onAction }) {
  return (
    <Screen>
      <BrandHeader />
      <MessageView title={title} message={message}>
        <Text size="caption" color="textMuted" align="center">
          {text.failure.nothingDeleted}
        </Text>
      </MessageView>
      <Footer>
        <Button title={actionTitle} onPress={onAction} />
      </Footer>
    </Screen>
  );
}

export function RenderFailure({ resetErrorBoundary }) {
  return (
    <AppFailure
      title={text.failure.renderTitle}
      message={text.failure.renderMessage}
      actionTitle={text.failure.backToReviews}
      onAction={() => resetErrorBoundary()}
    />
  );
}
