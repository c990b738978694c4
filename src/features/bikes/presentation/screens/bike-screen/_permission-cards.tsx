import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { Card } from '@/core/components/card';
import { SentenceView } from '@/core/components/sentence-view';
import { Column, Row } from '@/core/components/stack';
import { formatList } from '@/core/i18n/format';
import { useLanguage } from '@/core/i18n/use-messages';
import { spacing } from '@/core/theme/tokens';
import { getLocalDate, type Instant, toServiceSeconds } from '@/core/time/time';
import { useNow } from '@/core/time/use-now';
import { groupLinesByBikePermission, type LineGroup } from '@/features/bikes/domain/line-groups';
import { formatBikePermission } from '@/features/bikes/presentation/format-bike-permission';
import { getLine } from '@/features/transit-data/domain/transit-data';
import { LineBadges } from '@/features/transit-data/presentation/components/line-badge';
import { SourceLine } from '@/features/transit-data/presentation/components/source-line';
import { WeeklyHoursTable } from '@/features/transit-data/presentation/components/weekly-hours-table';
import { useTransitData } from '@/features/transit-data/presentation/use-transit-data';

import { DayBar } from './_day-bar';

interface PermissionCardProps extends LineGroup {
  readonly now: Instant;
}

const styles = StyleSheet.create({
  answer: { gap: spacing.xs },
  // A source line's touch target already pads it.
  sources: { marginVertical: -spacing.sm },
});

function PermissionAnswer({ lineIds, permission, now }: PermissionCardProps): ReactElement {
  const data = useTransitData();
  const language = useLanguage();
  const { answer, change, reason } = formatBikePermission(permission, getLocalDate(now), language);
  const lineNames = lineIds.map((lineId) => getLine(data, lineId).shortName);
  const sentence = [answer, change, reason].filter((part) => part !== undefined).join(', ');
  return (
    <SentenceView label={`${formatList(lineNames, language)}: ${sentence}`} style={styles.answer}>
      <LineBadges lineIds={lineIds} />
      <Row align="baseline" wraps>
        <AppText
          variant={permission.status === 'unknown' ? 'heading' : 'display'}
          tone={permission.status === 'yes' ? 'success' : 'text'}
        >
          {answer}
        </AppText>
        {change !== undefined && <AppText weight="medium">{change}</AppText>}
      </Row>
      {reason !== undefined && (
        <AppText variant="callout" tone="secondaryText">
          {reason}
        </AppText>
      )}
    </SentenceView>
  );
}

function PermissionCard(props: PermissionCardProps): ReactElement {
  const language = useLanguage();
  const { date, windows, rule, operation } = props.permission.day;
  return (
    <Card>
      <PermissionAnswer {...props} />
      {windows.length > 0 && (
        <DayBar windows={windows} nowSeconds={toServiceSeconds(date, props.now)} />
      )}
      {rule !== undefined && (
        <>
          <WeeklyHoursTable hours={rule.allowedHours} />
          <AppText variant="callout">{rule.note[language]}</AppText>
        </>
      )}
      {(rule ?? operation) !== undefined && (
        <Column style={styles.sources}>
          {operation && (
            <SourceLine source={operation.source} subject={operation.title[language]} />
          )}
          {rule && <SourceLine source={rule.source} />}
        </Column>
      )}
    </Card>
  );
}

/** One card for each different answer among the lines of `region`. */
export function PermissionCards({ region }: { readonly region: string }): ReactElement {
  const data = useTransitData();
  const now = useNow();
  const lineIds = data.timetable.lines.filter((line) => line.region === region).map(({ id }) => id);
  return (
    <>
      {groupLinesByBikePermission(data, lineIds, now).map((group) => (
        <PermissionCard key={group.lineIds.join()} {...group} now={now} />
      ))}
    </>
  );
}
