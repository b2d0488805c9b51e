import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Hourglass from 'lucide-react-native/icons/hourglass';
import PackageOpen from 'lucide-react-native/icons/package-open';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { Chip, ChipGroup } from '@/components/Chip';
import { Notice } from '@/components/Notice';
import { addDays } from '@/domain/day';
import { expiryOf } from '@/domain/routine/expiry';
import { COMMON_PAO_MONTHS, productFieldsSchema } from '@/domain/routine/product-form';
import { useToday } from '@/stores/clock';
import { useFormat } from '@/stores/context';
import type { ProductForm } from '../hooks/useProductForm';
import { FormDate } from './FormDate';
import { FormText } from './FormText';

const packSchema = productFieldsSchema.pick({ openedDate: true, paoMonths: true });

/** When the pack was opened and how long it keeps, with the expiry that follows. */
export function PackFields({ form }: { form: ProductForm }) {
  const today = useToday();
  const format = useFormat();
  const [openedDate, paoMonths] = useWatch({
    control: form.control,
    name: ['openedDate', 'paoMonths'],
  });
  const isEarlier = openedDate !== null && openedDate < today;
  const pack = packSchema.safeParse({ openedDate, paoMonths }).data;
  const expiry = pack && expiryOf(pack, today);

  return (
    <>
      <ChipGroup label="When was the pack opened?">
        <Chip
          role="button"
          icon={PackageOpen}
          label="Opened today"
          selected={openedDate === today}
          onPress={() => form.change({ openedDate: today })}
        />
        <Chip
          role="button"
          icon={CalendarDays}
          label="Opened earlier"
          selected={isEarlier}
          onPress={() => form.change({ openedDate: isEarlier ? openedDate : addDays(today, -1) })}
        />
      </ChipGroup>
      <FormDate form={form} name="openedDate" whenEmpty={null} />
      <View className="gap-2">
        <FormText
          form={form}
          name="paoMonths"
          label="Months after opening"
          placeholder="The number on the open-jar symbol"
          inputMode="numeric"
        />
        <View role="radiogroup" aria-label="Common periods" className="flex-row flex-wrap gap-1">
          {COMMON_PAO_MONTHS.map((months) => (
            <Chip
              key={months}
              role="radio"
              label={`${months}M`}
              spoken={`${months} months`}
              selected={pack?.paoMonths === months}
              onPress={() => form.change({ paoMonths: String(months) })}
              className="grow px-1"
            />
          ))}
        </View>
      </View>
      {expiry && (
        <Notice
          icon={Hourglass}
          tone={expiry.state === 'fresh' ? 'accent' : 'warning'}
          text={`This pack ${expiry.state === 'expired' ? 'expired' : 'expires'} on ${format.day(expiry.date)}.`}
        />
      )}
    </>
  );
}
