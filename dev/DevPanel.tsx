import {useEffect, useState} from 'react';
import type {PermissionStatus} from '../src/services/permissions';
import type {FakeNotifier} from '../test/fakes/fakeNotifier';
import type {PreviewActions} from './previewActions';
import type {PreviewServices} from './standIns/createPreviewServices';

function ButtonGroup({
  title,
  buttons,
}: {
  title: string;
  buttons: Record<string, () => unknown>;
}) {
  return (
    <section>
      <h2>{title}</h2>
      {Object.entries(buttons).map(([label, onClick]) => (
        <button key={label} onClick={onClick}>
          {label}
        </button>
      ))}
    </section>
  );
}

function NotificationList({notifier}: {notifier: FakeNotifier}) {
  const [notifications, setNotifications] = useState(() =>
    notifier.getVisible(),
  );
  useEffect(
    () => notifier.onChange(() => setNotifications(notifier.getVisible())),
    [notifier],
  );
  return (
    <section>
      <h2>Notifications</h2>
      {notifications.length === 0 && <p>None showing.</p>}
      {notifications.map(notification => (
        <div key={notification.payload.id}>
          <p>
            {notification.payload.title}: {notification.payload.body}
          </p>
          {'alarmIds' in notification.payload && (
            <>
              <button
                onClick={() => notifier.pressAction('stop', notification)}>
                Stop
              </button>
              <button
                onClick={() => notifier.pressAction('snooze', notification)}>
                Snooze
              </button>
            </>
          )}
        </div>
      ))}
    </section>
  );
}

/** Fires the events that a phone would. */
export function DevPanel({
  services,
  actions,
}: {
  services: PreviewServices;
  actions: PreviewActions;
}) {
  const {
    appLifecycle,
    audioSession,
    mediaControls,
    microphone,
    network,
    permissions,
    storage,
    weatherProvider,
  } = services;

  const setAllPermissions = (status: PermissionStatus) =>
    actions.setPermissions({
      microphone: status,
      location: status,
      notifications: status,
      exactAlarms: status === 'denied' ? status : 'granted',
      fullScreenAlerts: status === 'denied' ? status : 'granted',
    });

  return (
    <>
      <ButtonGroup
        title="Data"
        buttons={{
          'Load sample data': actions.loadSampleData,
          'Fill the disk': () => (storage.isFull = true),
          'Free the disk': () => (storage.isFull = false),
        }}
      />
      <ButtonGroup
        title="Phone"
        buttons={{
          'Call starts': () => audioSession.emitInterruption('began'),
          'Call ends': () => audioSession.emitInterruption('ended'),
          'Headphones out': () => audioSession.emitHeadphonesDisconnect(),
          'Screen off': () => appLifecycle.emitForegroundChange(false),
          'Screen on': () => appLifecycle.emitForegroundChange(true),
          'Lock-screen pause': () => mediaControls.emitCommand('pause'),
          'Lock-screen play': () => mediaControls.emitCommand('play'),
          Rotate: () => window.frameElement?.classList.toggle('landscape'),
          'Ring an alarm': actions.ringAlarm,
        }}
      />
      <ButtonGroup
        title="Permissions"
        buttons={{
          'Allow prompts': () => (permissions.promptAnswer = 'granted'),
          'Refuse prompts': () => (permissions.promptAnswer = 'denied'),
          'Grant all': () => setAllPermissions('granted'),
          'Revoke all': () => setAllPermissions('denied'),
        }}
      />
      <ButtonGroup
        title="Network"
        buttons={{
          Online: () => (network.isConnected = true),
          Offline: () => (network.isConnected = false),
          'Weather replies': () => (weatherProvider.isTimingOut = false),
          'Weather times out': () => (weatherProvider.isTimingOut = true),
        }}
      />
      <ButtonGroup
        title="Microphone"
        buttons={{
          'Hear a cry': actions.playCry,
          'Lose it': () => (microphone.isStalled = true),
          'Restore it': () => (microphone.isStalled = false),
        }}
      />
      <input
        type="file"
        accept="audio/*"
        aria-label="Audio file for the microphone to hear"
        onChange={({target}) =>
          target.files?.[0] && microphone.playFile(target.files[0])
        }
      />
      <NotificationList notifier={services.notifier} />
    </>
  );
}
