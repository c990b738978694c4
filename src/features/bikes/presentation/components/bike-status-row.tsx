import { router } from 'expo-router';
import Bike from 'lucide-react-native/icons/bike';
import type { ReactElement } from 'react';

import { DividedList } from '@/core/components/divided-list';
import { ListRow } from '@/core/components/list-row';
import { formatList } from '@/core/i18n/format';
import { useLanguage, useMessages } from '@/core/i18n/use-messages';
import { ROUTES } from '@/core/navigation/routes';
import { getLocalDate } from '@/core/time/time';
import { useNow } from '@/core/time/use-now';
import { getLine } from '@/features/transit-data/domain/transit-data';
import { useTransitData } from '@/features/transit-data/presentation/use-transit-data';

import { groupLinesByBikePermission } from '../../domain/line-groups';
import { bikeMessages } from '../../messages';
import { formatBikePermission } from '../format-bike-permission';

/** Says whether a bike may board `lineIds` now: one row for each different answer. */
export function BikeStatusRow({ lineIds }: { readonly lineIds: readonly string[] }): ReactElement {
  const data = useTransitData();
  const now = useNow();
  const language = useLanguage();
  const { status } = useMessages(bikeMessages);
  return (
    <DividedList>
      {groupLinesByBikePermission(data, lineIds, now).map((group) => {
        const text = formatBikePermission(group.permission, getLocalDate(now), language);
        const lineNames = group.lineIds.map((lineId) => getLine(data, lineId).shortName);
        return (
          <ListRow
            key={group.lineIds.join()}
            icon={Bike}
            tone={group.permission.status === 'yes' ? 'success' : 'text'}
            title={status(text.answer)}
            subtitle={`${formatList(lineNames, language)} · ${text.change ?? text.reason ?? text.answer}`}
            onPress={() => router.push(ROUTES.bike)}
          />
        );
      })}
    </DividedList>
  );
}
