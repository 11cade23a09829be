import { AppRoot } from '@/AppRoot';
import { registerRootComponent } from 'expo';
import { TextInput } from 'react-native';

import { installPhoneRendering } from './browser/phone-rendering';
import { createPreview } from './browser/preview';
import { mountDevPanel } from './panel/mount-dev-panel';
import { isWorkbenchWindow, mountWorkbench } from './panel/Workbench';

async function startApp(): Promise<void> {
  // BottomSheetTextInput calls this method, which react-native-web has under its former name.
  Object.assign(TextInput.State, {
    currentlyFocusedInput: () => TextInput.State.currentlyFocusedField(),
  });
  const preview = await createPreview();
  installPhoneRendering(preview.settingsStore);
  registerRootComponent(() => <AppRoot services={preview.services} />);
  mountDevPanel(preview);
  window.levelbook = preview;
}

if (isWorkbenchWindow()) mountWorkbench();
else void startApp();
