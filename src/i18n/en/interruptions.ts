export const interruptions = {
  title: 'Interrupted at {{time}}',
  message: '{{cause}} Everything measured until then is kept.',
  causes: {
    disconnected: 'The microphone was unplugged.',
    inputChanged: 'The phone switched to another microphone.',
    call: 'A call or another app took over the microphone.',
    silenced: 'The system silenced the microphone.',
    audioError: 'The audio input failed.',
    writeFailed: 'Storage was full or could not be written to.',
    background: 'The app left the screen while background audio was off.',
    appKilled: 'The app was closed or the phone switched off.',
  },
} as const;
