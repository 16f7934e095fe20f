import { View } from 'react-native';
import { useCan } from '../../hooks/account.js';
import { useMarkMonthSent } from '../../hooks/reports.js';
import { useWords } from '../../hooks/words.js';
import { Button, CopyButton, Hero, HeroLine } from '../global/index.js';

function MonthHero({ report: { month, sentAt }, description }) {
  const { t, format } = useWords();
  const marking = useMarkMonthSent();
  const canMark = useCan('club.manage');
  const say = (key, values) => t(`attendance.monthReport.${key}`, values);

  return (
    <Hero
      eyebrow={description.club}
      title={t('attendance.report.text.title', description)}
    >
      {sentAt && (
        <HeroLine icon="checkmark-circle-outline">
          {say('sentOn', { date: format.date(sentAt) })}
        </HeroLine>
      )}
      <View className="flex-row flex-wrap gap-2 pt-1">
        <CopyButton
          look="amber"
          description={description}
          className="grow basis-half"
        />
        {canMark && (
          <Button
            look="onDark"
            label={say(sentAt ? 'markUnsent' : 'markSent')}
            busy={marking.isPending}
            onPress={() => marking.mutate({ month, sent: !sentAt })}
            className="max-w-full grow"
          />
        )}
      </View>
    </Hero>
  );
}

export default MonthHero;
