import { useNavigation } from '@react-navigation/native';
import { ListRow, ListSection } from '@/components/List';
import type { FactorCheck, Patterns } from '@/domain/patterns/patterns';
import { checkText, FACTOR_NAMES } from '@/domain/patterns/wording';
import { FACTOR_ICONS } from '@/features/patterns/icons';
import { useSettings } from '@/stores/settings.store';

/** Every factor without a finding: those that were compared, and what the rest still lack. */
export function FactorLists({ patterns: { verdict, findings, checks } }: { patterns: Patterns }) {
  const waiting = checks.filter(({ shortfall }) => shortfall || verdict === 'early');
  const compared = checks.filter(
    (check) => !waiting.includes(check) && !findings.some(({ factor }) => factor === check.factor),
  );
  const rows = (list: FactorCheck[]) =>
    list.map((check) => <FactorRow key={check.factor} check={check} />);

  return (
    <>
      {compared.length > 0 && (
        <ListSection
          title={verdict === 'found' ? 'No pattern of their own so far' : 'No pattern so far'}
          footnote="A small pattern can take months to show."
        >
          {rows(compared)}
        </ListSection>
      )}
      {waiting.length > 0 && (
        <ListSection title={verdict === 'early' ? 'What will be compared' : 'Too early to tell'}>
          {rows(waiting)}
        </ListSection>
      )}
    </>
  );
}

function FactorRow({ check }: { check: FactorCheck }) {
  const { navigate } = useNavigation();
  const { factor, shortfall } = check;
  const isSleep = factor === 'sleep';
  const isOn = useSettings((settings) =>
    isSleep ? settings.sleepEnabled : settings.weatherEnabled,
  );
  const row = { icon: FACTOR_ICONS[factor], title: FACTOR_NAMES[factor] };

  return shortfall?.of === 'readings' && !isOn ? (
    <ListRow
      {...row}
      tone="muted"
      description={`${isSleep ? 'Sleep' : 'Weather'} is off in Settings`}
      onPress={() => navigate('Tabs', { screen: 'Settings' }, { pop: true })}
    />
  ) : (
    <ListRow {...row} tone={shortfall ? 'muted' : 'accent'} description={checkText(check)} />
  );
}
