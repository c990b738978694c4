import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Bike from 'lucide-react-native/icons/bike';
import Footprints from 'lucide-react-native/icons/footprints';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Route from 'lucide-react-native/icons/route';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Users from 'lucide-react-native/icons/users';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';

import { ChoiceCards } from '@/core/components/choice-cards';
import { ListRow } from '@/core/components/list-row';
import { Column } from '@/core/components/stack';
import { useMessages } from '@/core/i18n/use-messages';
import type {
  OnboardingAnswers,
  OnboardingStep,
} from '@/features/onboarding/domain/onboarding-steps';
import { onboardingMessages } from '@/features/onboarding/messages';
import { AccessNeedChoices } from '@/features/profile/presentation/components/access-need-choices';

import { StationQuestion } from './_station-question';

interface StepContentProps {
  readonly step: OnboardingStep;
  readonly answers: OnboardingAnswers;
  readonly onAnswer: (answer: OnboardingAnswers) => void;
}

export function StepContent({ step, answers, onAnswer }: StepContentProps): ReactElement {
  const { steps, highlights, bikeAnswers } = useMessages(onboardingMessages);
  switch (step) {
    case 'welcome':
      return (
        <Column>
          <ListRow icon={Users} {...highlights.unofficial} />
          <ListRow icon={ShieldCheck} {...highlights.private} />
          <ListRow icon={WifiOff} {...highlights.offline} />
        </Column>
      );
    case 'bike': {
      const bikeValue = answers.bike === true ? 'yes' : 'no';
      return (
        <ChoiceCards
          label={steps.bike.title}
          options={[
            { value: 'yes', icon: Bike, ...bikeAnswers.yes },
            { value: 'no', icon: Footprints, ...bikeAnswers.no },
          ]}
          value={answers.bike === undefined ? undefined : bikeValue}
          onChange={(value) => onAnswer({ bike: value === 'yes' })}
        />
      );
    }
    case 'access':
      return (
        <AccessNeedChoices
          label={steps.access.title}
          value={answers.access}
          onChange={(access) => onAnswer({ access })}
        />
      );
    case 'home':
    case 'work':
      return (
        <StationQuestion
          kind={step}
          stationId={answers[`${step}StationId`]}
          onAnswer={(stationId) => onAnswer({ [`${step}StationId`]: stationId })}
        />
      );
    case 'location':
      return (
        <Column>
          <ListRow icon={LocateFixed} {...highlights.nearest} />
          <ListRow icon={Route} {...highlights.tracking} />
        </Column>
      );
    case 'notifications':
      return (
        <Column>
          <ListRow icon={BellRing} {...highlights.getOff} />
          <ListRow icon={AlarmClock} {...highlights.routines} />
          <ListRow icon={Megaphone} {...highlights.operations} />
        </Column>
      );
  }
}
