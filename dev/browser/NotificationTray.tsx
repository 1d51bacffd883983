import { pressNotification, useTray } from './notifications';

/** Stands in for the system's notification banners and permission prompt. */
export function NotificationTray() {
  const { delivered, answerPrompt } = useTray();
  return (
    <div className="system-layer">
      {answerPrompt && (
        <div role="dialog" aria-label="Notification permission" className="system-card">
          <strong>Allow Tsumoru to send notifications?</strong>
          <button onClick={() => answerPrompt('granted')}>Allow</button>
          <button onClick={() => answerPrompt('denied')}>Don't allow</button>
        </div>
      )}
      {delivered.map((notification) => (
        <button
          key={notification.id}
          className="system-card"
          onClick={() => pressNotification(notification)}
        >
          <strong>{notification.title}</strong>
          {notification.body}
        </button>
      ))}
    </div>
  );
}
