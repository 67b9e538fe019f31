import { api, CODE_LENGTH } from '@defray/core';
import { getLocales } from 'expo-localization';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FormSheet, useSheetForm } from '@/components/form/form-sheet';
import { useChange } from '@/lib/query';

/** Asks for a mobile number, and then for the code that was sent to it. */
export function PhoneSheet({ onClose }: { onClose: () => void }) {
  const [phone, setPhone] = useState('');
  const [isSent, setSent] = useState(false);
  if (isSent) return <CodeStep phone={phone} onBack={() => setSent(false)} onClose={onClose} />;
  return (
    <NumberStep
      phone={phone}
      onClose={onClose}
      onSent={(number) => {
        setPhone(number);
        setSent(true);
      }}
    />
  );
}

type StepProps = { phone: string; onClose: () => void };

function NumberStep({ phone, onSent, onClose }: StepProps & { onSent: (phone: string) => void }) {
  const { t } = useTranslation();
  const sendCode = useChange('sendPhoneCode');
  const sentTo = useRef<string>(undefined);
  const sheet = useSheetForm({
    schema: api.sendPhoneCode.body.pick({ phone: true }),
    defaultValues: { phone },
    async send(typed) {
      const region = getLocales()[0].regionCode ?? undefined;
      sentTo.current = (await sendCode.mutateAsync({ body: { ...typed, region } })).phone;
    },
    onClose: () => (sentTo.current ? onSent(sentTo.current) : onClose()),
  });
  return (
    <FormSheet
      {...sheet}
      title={t('notifications.phone.title')}
      subtitle={t('notifications.phone.why')}
      submit={{ label: t('notifications.phone.send') }}
    >
      <sheet.form.AppField name="phone">
        {(field) => (
          <field.Text
            label={t('notifications.phone.title')}
            hint={t('notifications.phone.hint')}
            inputMode="tel"
            autoComplete="tel"
            autoFocus
          />
        )}
      </sheet.form.AppField>
    </FormSheet>
  );
}

function CodeStep({ phone, onBack, onClose }: StepProps & { onBack: () => void }) {
  const { t } = useTranslation();
  const verify = useChange('verifyPhone');
  const sheet = useSheetForm({
    schema: api.verifyPhone.body,
    defaultValues: { code: '' },
    send: (body) => verify.mutateAsync({ body }),
    sent: t('notifications.phone.verified'),
    onClose,
  });
  return (
    <FormSheet
      {...sheet}
      title={t('notifications.phone.enterCode')}
      subtitle={t('notifications.phone.sentTo', { phone, digits: CODE_LENGTH })}
      submit={{ label: t('notifications.phone.verify') }}
      other={{ label: t('notifications.phone.again'), onPress: onBack }}
    >
      <sheet.form.AppField name="code">
        {(field) => (
          <field.Text
            label={t('notifications.phone.code')}
            inputMode="numeric"
            autoComplete="one-time-code"
            autoFocus
          />
        )}
      </sheet.form.AppField>
    </FormSheet>
  );
}
