// Each stand-in records its output in plain fields, and has setters for the device's input.

export function createEmitter() {
  const listeners = new Set();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    emit: (value?) => [...listeners].forEach(listener => listener(value)),
    getListenerCount: () => listeners.size,
  };
}

export function createConnectivity(isInitiallyOnline) {
  const changes = createEmitter();
  let isOnline = isInitiallyOnline;
  return {
    isOnline: () => isOnline,
    subscribe: changes.subscribe,
    setOnline(value) {
      isOnline = value;
      changes.emit(value);
    },
  };
}

export function createLocationStandIns() {
  const fixes = createEmitter();
  const permissionLosses = createEmitter();
  const location = {
    isBackgroundEnabled: false,
    watchPosition(onFix, onPermissionLost = () => {}) {
      const subscriptions = [fixes.subscribe(onFix), permissionLosses.subscribe(onPermissionLost)];
      return () => subscriptions.forEach(unsubscribe => unsubscribe());
    },
    setBackgroundEnabled(isEnabled) {
      location.isBackgroundEnabled = isEnabled;
    },
    emitFix: fixes.emit,
    emitPermissionLoss: permissionLosses.emit,
    getWatchCount: fixes.getListenerCount,
  };
  const locationPermission = {
    status: 'granted',
    /** The user's response to the system prompt. Null leaves `status` as it is. */
    statusAfterRequest: null,
    openSettingsCount: 0,
    getStatus: async () => locationPermission.status,
    async requestAccess() {
      locationPermission.status =
        locationPermission.statusAfterRequest ?? locationPermission.status;
      return locationPermission.status;
    },
    async openSettings() {
      locationPermission.openSettingsCount += 1;
    },
  };
  const foregroundService = {
    /** Null while the service is stopped. */
    notification: null,
    async startService(notification) {
      foregroundService.notification = notification;
    },
    async updateNotification(notification) {
      foregroundService.notification &&= notification;
    },
    async stopService() {
      foregroundService.notification = null;
    },
  };
  return { location, locationPermission, foregroundService };
}

export function createFeedbackStandIns() {
  const speech = {
    utterances: [],
    isVoiceInstalled: true,
    installRequestCount: 0,
    speakText: async (text, language) => void speech.utterances.push({ text, language }),
    async stopSpeaking() {},
    hasOfflineVoice: async () => speech.isVoiceInstalled,
    async requestVoiceInstall() {
      speech.installRequestCount += 1;
    },
  };
  const tonePlayer = {
    /** Undefined for the bundled tone. */
    playedPaths: [],
    playTone: async filePath => void tonePlayer.playedPaths.push(filePath),
  };
  const haptics = {
    pulseCount: 0,
    triggerPulse() {
      haptics.pulseCount += 1;
    },
  };
  return { speech, tonePlayer, haptics };
}

export function createSystemStandIns() {
  const visibility = createEmitter();
  const screenLock = {
    isKeptAwake: false,
    setKeepAwake(isEnabled) {
      screenLock.isKeptAwake = isEnabled;
    },
  };
  const shareSheet = {
    sharedTexts: [],
    shareText: async text => void shareSheet.sharedTexts.push(text),
  };
  const filePicker = {
    /** The `PickedFile` that the user chooses. Null cancels. */
    file: null,
    pickCsvFile: async () => filePicker.file,
  };
  return {
    screenLock,
    shareSheet,
    filePicker,
    appVisibility: { subscribe: visibility.subscribe, setVisible: visibility.emit },
    appInfo: { version: '1.0.0', platform: 'test' },
  };
}
