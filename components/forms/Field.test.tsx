import { AccessibilityInfo } from 'react-native';

import { renderScreen } from '@/dev/testing/renderApp';

import { TextField } from './TextField';

it('announces an error to VoiceOver', async () => {
  await renderScreen(<TextField label="Email" value="" error="Enter your email" />);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Enter your email');
});
