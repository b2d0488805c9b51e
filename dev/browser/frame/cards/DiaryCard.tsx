import NotebookText from 'lucide-react-native/icons/notebook-text';
import { Card, Toggle, type CardProps } from '../parts';

const SAMPLES = { '30 days': 30, '1 year': 365, '10 years': 3650, Empty: 0 };

export function DiaryCard(props: CardProps) {
  function replaceDiary(demo: number) {
    if (!confirm('Replace the diary in this browser? Everything in it will be deleted.')) return;
    const { subscription, trialEligible } = props.state;
    props.relaunch({ erase: true, demo, controls: { subscription, trialEligible } });
  }

  return (
    <Card icon={NotebookText} title="Sample diary">
      <div className="panel-buttons">
        {Object.entries(SAMPLES).map(([name, days]) => (
          <button key={name} onClick={() => replaceDiary(days)}>
            {name}
          </button>
        ))}
      </div>
      <Toggle {...props} label="Storage is full" flag="diskFull" />
    </Card>
  );
}
