import Bell from 'lucide-react-native/icons/bell';
import { createFormat } from '@/domain/format';
import { Card, type CardProps } from '../parts';

export function NotificationsCard({ handle }: CardProps) {
  const pending = handle.scheduled();
  const format = createFormat(handle.device.system.locale());
  return (
    <Card icon={Bell} title="Scheduled notifications">
      {pending.length === 0 && (
        <p>None yet. Reminders and expiry alerts appear here, ready to tap.</p>
      )}
      <div className="panel-notifications">
        {pending.map(({ id, title, body, at }) => (
          <button key={id} onClick={() => handle.controls.tapNotification(id)}>
            <b>{title}</b>
            <time>{format.instant(new Date(at).toISOString())}</time>
            <span>{body}</span>
          </button>
        ))}
      </div>
    </Card>
  );
}
