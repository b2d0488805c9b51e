import { View } from 'react-native';
import { Gauge } from '@/components/Gauge';
import { Logo } from '@/components/Wordmark';
import { counted } from '@/domain/format';
import { RECENT_DAYS, type Progress } from '@/domain/progress';
import { goodDaysBasis } from '@/domain/report/wording';
import { percentText } from '@/domain/score';
import { useFormat } from '@/stores/context';
import { ScoreStrip } from '../components/ScoreStrip';
import { CardPhoto } from './CardPhoto';
import { CardText } from './CardText';
import { points, type Look } from './looks';
import { SIDES, type CardPhotos } from './useCardPhotos';

interface PartProps {
  progress: Progress;
  look: Look;
}

/** Story apps draw their own controls over the top and bottom, so those stay clear. */
export function StoryCard({ progress, look, photos }: PartProps & { photos: CardPhotos }) {
  const format = useFormat();
  const { pair } = photos;
  const glow = { width: points(340), height: points(340), backgroundColor: look.glow };

  return (
    <View
      className="flex-1 justify-between overflow-hidden"
      style={{
        backgroundColor: look.ground,
        paddingHorizontal: points(28),
        paddingVertical: points(60),
      }}
    >
      <View
        className="absolute rounded-full"
        style={[glow, { top: points(-130), right: points(-130) }]}
      />
      <View
        className="absolute rounded-full"
        style={[glow, { bottom: points(-170), left: points(-120) }]}
      />
      <View className="flex-row items-center justify-between">
        <View className="flex-row items-center" style={{ gap: points(7) }}>
          <Logo size={points(22)} colours={{ page: look.arc, face: look.ground }} />
          <CardText bold size={17} colour={look.ink}>
            Skin Diary
          </CardText>
        </View>
        <CardText size={12} colour={look.soft}>
          {format.day(progress.range.to)}
        </CardText>
      </View>
      {pair ? (
        <>
          <View className="flex-row" style={{ gap: points(10) }}>
            {SIDES.map((side) => (
              <CardPhoto key={side} side={side} photos={photos} look={look} />
            ))}
          </View>
          <GoodDaysLine progress={progress} look={look} />
        </>
      ) : (
        <GoodDaysDial progress={progress} look={look} />
      )}
      <StripPanel progress={progress} look={look} columns={pair ? 14 : 7} />
    </View>
  );
}

function GoodDaysDial({ progress, look }: PartProps) {
  const share = percentText(progress.goodPercent);
  return (
    <View className="items-center">
      <Gauge
        size={points(216)}
        value={(progress.goodPercent ?? 0) / 100}
        colours={look}
        label={`${share} good days, ${goodDaysBasis(progress)}`}
      >
        <CardText bold size={56} colour={look.ink}>
          {share}
        </CardText>
        <CardText bold size={18} colour={look.ink}>
          good days
        </CardText>
        <CardText size={11} colour={look.soft}>
          {goodDaysBasis(progress)}
        </CardText>
      </Gauge>
    </View>
  );
}

function GoodDaysLine({ progress, look }: PartProps) {
  return (
    <View className="flex-row items-center justify-center" style={{ gap: points(12) }}>
      <CardText bold size={54} colour={look.arc}>
        {percentText(progress.goodPercent)}
      </CardText>
      <View>
        <CardText bold size={20} colour={look.ink}>
          good days
        </CardText>
        <CardText size={12} colour={look.soft}>
          {goodDaysBasis(progress)}
        </CardText>
      </View>
    </View>
  );
}

function StripPanel({ progress, look, columns }: PartProps & { columns: 7 | 14 }) {
  return (
    <View
      style={{
        backgroundColor: look.panel,
        borderRadius: points(24),
        padding: points(16),
        gap: points(11),
      }}
    >
      <View className="flex-row items-baseline" style={{ gap: points(6) }}>
        <CardText bold size={20} colour={look.ink}>
          {counted(progress.daysLogged, 'day')} logged
        </CardText>
        <CardText size={13} colour={look.soft}>
          in all
        </CardText>
      </View>
      <ScoreStrip strip={progress.strip} columns={columns} blank={look.blank} />
      <View className="flex-row justify-between">
        <CardText size={11} colour={look.soft}>
          Last {RECENT_DAYS} days
        </CardText>
        <CardText size={11} colour={look.soft}>
          1 is calm, 5 is very intense
        </CardText>
      </View>
    </View>
  );
}
