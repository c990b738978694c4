import Accessibility from 'lucide-react-native/icons/accessibility';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Footprints from 'lucide-react-native/icons/footprints';
import type { ReactElement } from 'react';

import { ChoiceCards } from '@/core/components/choice-cards';
import type { SingleChoiceProps } from '@/core/components/single-choice';
import { defineMessages } from '@/core/i18n/messages';
import { useMessages } from '@/core/i18n/use-messages';

import { ACCESS_NEEDS, type AccessNeed } from '../../domain/profile';

export const accessNeedMessages = defineMessages({
  en: {
    none: { title: 'No need', description: 'Stairs are not a problem' },
    step_free: { title: 'Elevator or ramp', description: 'We flag stations without one' },
    wheelchair: { title: 'Wheelchair', description: 'We say where to ask for help' },
  },
  pt: {
    none: { title: 'Não preciso', description: 'Escadas não são problema' },
    step_free: { title: 'Elevador ou rampa', description: 'Avisamos onde não tem' },
    wheelchair: { title: 'Cadeira de rodas', description: 'Avisamos onde pedir ajuda' },
  },
});

const ICONS = { none: Footprints, step_free: ArrowUpDown, wheelchair: Accessibility } as const;

export function AccessNeedChoices(
  props: Omit<SingleChoiceProps<AccessNeed>, 'options'>,
): ReactElement {
  const messages = useMessages(accessNeedMessages);
  const options = ACCESS_NEEDS.map((value) => ({ value, icon: ICONS[value], ...messages[value] }));
  return <ChoiceCards {...props} options={options} />;
}
