import { defineMessages } from '@/core/i18n/messages';

export const notificationHintMessages = defineMessages({
  en: {
    deniedTitle: 'Notifications are off.',
    deniedText: 'Reminders and alerts show only inside the app.',
    allow: 'Allow notifications',
    inexactTitle: 'Reminders and alerts may be late.',
    inexactText: 'Android delivers them on time only with “Alarms & reminders” allowed.',
    allowExact: 'Allow alarms and reminders',
  },
  pt: {
    deniedTitle: 'Notificações desativadas.',
    deniedText: 'Lembretes e avisos só aparecem dentro do app.',
    allow: 'Permitir notificações',
    inexactTitle: 'Lembretes e avisos podem atrasar.',
    inexactText: 'O Android só entrega na hora com a permissão “Alarmes e lembretes”.',
    allowExact: 'Permitir alarmes e lembretes',
  },
});
