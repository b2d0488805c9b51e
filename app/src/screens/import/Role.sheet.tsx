import Ban from 'lucide-react-native/icons/ban';
import { View } from 'react-native';
import { ListSection } from '@/components/List';
import { Sheet } from '@/components/Sheet';
import { quoted } from '@/domain/csv/cells';
import { ROLES, type Role } from '@/domain/csv/roles';
import { ChoiceRow } from './components/ChoiceRow';
import { ROLE_ICONS } from './components/role-icons';

const CHOICES = Object.keys(ROLES) as Role[];

interface RoleSheetProps {
  name: string;
  value: Role | undefined;
  onPick(role: Role | null): void;
  onClose(): void;
}

export function RoleSheet({ name, value, onPick, onClose }: RoleSheetProps) {
  const title = `Use ${quoted(name)} as`;
  return (
    <Sheet tall title={title} onClose={onClose}>
      <View role="radiogroup" aria-label={title} className="gap-4">
        <ListSection nested>
          <ChoiceRow icon={Ban} title="Not used" selected={!value} onPress={() => onPick(null)} />
        </ListSection>
        <ListSection nested>
          {CHOICES.map((role) => (
            <ChoiceRow
              key={role}
              icon={ROLE_ICONS[role]}
              title={ROLES[role].name}
              description={ROLES[role].about}
              selected={role === value}
              onPress={() => onPick(role)}
            />
          ))}
        </ListSection>
      </View>
    </Sheet>
  );
}
