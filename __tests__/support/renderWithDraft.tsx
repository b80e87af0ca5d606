import { render, screen } from '@testing-library/react-native';
import { AppProviders } from '../../src/components/AppProviders';
import { RootNavigator } from '../../src/navigation/RootNavigator';
import { INTAKE_DRAFT_KEY } from '../../src/storage/intakeDraftKey';
import { buildIntakeResult, QUESTIONS } from './questionnaireBuilders';
import { createProviders } from './render';

/** Renders the app with `draft` on the device, signed out unless `session` is given. */
export async function renderWithDraft(
  draft,
  { handlers = {}, session = null } = {},
) {
  const { platform, requests, runtime } = await createProviders({
    session,
    handlers: {
      'GET /questionnaire': { questions: QUESTIONS },
      'POST /intakes/result': buildIntakeResult(),
      ...handlers,
    },
  });
  await runtime.storage.setValue(INTAKE_DRAFT_KEY, draft);
  await render(
    <AppProviders runtime={runtime}>
      <RootNavigator />
    </AppProviders>,
  );
  await screen.findAllByRole('heading');
  return {
    platform,
    requests,
    getStoredDraft: () => runtime.storage.getValue(INTAKE_DRAFT_KEY),
  };
}
