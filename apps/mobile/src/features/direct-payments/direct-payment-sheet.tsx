import { fields, payMethod } from '@defray/core';
import { useStore } from '@tanstack/react-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { FormSheet, useSheetForm } from '@/components/form/form-sheet';
import { IconTile, namedOption, SideBySide, toast } from '@/components/ui';
import { useExpenseTypes } from '@/features/chart/use-expense-types';
import { FilesField, useUpload } from '@/features/files/files-field';
import { useDirectory } from '@/features/members/use-directory';
import { MethodField, PaidOnField, PayingAccountField } from '@/features/payments/payment-fields';
import { PolicyChip } from '@/features/policy/policy-links';
import { useFormat } from '@/lib/format';
import { useAll, useChange, usePages } from '@/lib/query';
import { useCompany } from '@/lib/session';
import { readAmount } from '@/lib/typed-amount';
import { useAmountSchema } from '@/lib/use-amount-schema';
import { descriptionSchema, InvoiceNoField, NoteField } from './description-sheet';
import { useInvoiceAutofill } from './use-invoice-autofill';
import { useTripAutofill } from './use-trip-autofill';
import { VendorField } from './vendor-field';

const optionalId = z.string().nullable();

const schema = descriptionSchema.extend({
  typeId: z.string().min(1, 'refusals.type_required'),
  deptId: z.string().min(1, 'vendors.departmentRequired'),
  projectId: optionalId,
  travelRequestId: optionalId,
  paidAt: fields.calendarDate,
  method: payMethod,
  payingAccountId: optionalId,
});

const BLANK = { vendor: '', amount: '', taxAmount: '', typeId: '', invoiceNo: '', note: '', receipts: [] };
const UNCHOSEN = { projectId: null, travelRequestId: null, payingAccountId: null };
const APPROVED_TRIPS = { query: { box: 'all', kind: 'travel_request', status: 'approved', limit: 200 } } as const;

export function DirectPaymentSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const { money } = useFormat();
  const { id: companyId, homeCurrency: currency } = useCompany();
  const { departments, nameOf, actor } = useDirectory();
  const { activeTypes, typeOf } = useExpenseTypes();
  const activeDepartments = departments.filter(({ archived }) => !archived);
  const onlyDepartment = activeDepartments.length === 1 ? activeDepartments[0] : undefined;
  const projects = useAll('listProjects').data?.filter(({ active }) => active) ?? [];
  const trips = usePages('listDocuments', APPROVED_TRIPS).data?.filter(({ finished }) => !finished) ?? [];
  const upload = useUpload();
  const record = useChange('recordDirectPayment');
  const sheet = useSheetForm({
    schema: schema.extend({
      amount: useAmountSchema((amount) => (Number(amount) > 0 ? undefined : { code: 'amount_required' })),
      taxAmount: useAmountSchema(),
    }),
    defaultValues: { ...BLANK, ...UNCHOSEN, deptId: onlyDepartment?.id ?? '', paidAt: actor.today, method: 'transfer' },
    async send({ receipts, taxAmount, ...payment }) {
      const tax = typeOf(payment.typeId)?.taxDeductible && Number(taxAmount) > 0 ? taxAmount : null;
      const saved = await record.mutateAsync({
        body: { ...payment, taxAmount: tax, receiptPaths: await upload(receipts) },
      });
      if (saved.possibleDuplicate) toast(t('vendors.recordedTwin'), { tone: 'danger' });
      else toast(t('vendors.recorded', { amount: money(saved.amount) }));
    },
    onClose,
  });
  const { form } = sheet;
  const values = useStore(form.store, (state) => state.values);
  useInvoiceAutofill(form, ['vendor', 'invoiceNo', 'amount'], values.receipts);
  useTripAutofill(form, values.travelRequestId, { departments: activeDepartments, projects });
  const optional = (name: 'projectId' | 'travelRequestId') => ({
    placeholder: t('common.optional'),
    action: values[name] ? { label: t('common.none'), onPress: () => form.setFieldValue(name, null) } : undefined,
    className: 'flex-1',
  });

  return (
    <FormSheet
      {...sheet}
      title={t('vendors.record')}
      actions={<PolicyChip />}
      submit={{ label: t('payments.record', { amount: money(readAmount(values.amount, currency).amount ?? 0) }) }}
    >
      <form.AppField name="vendor">
        {() => (
          <VendorField
            onKnown={(known) => {
              for (const name of ['typeId', 'deptId'] as const)
                if (!values[name]) form.setFieldValue(name, known[name]);
            }}
          />
        )}
      </form.AppField>
      <SideBySide needs={360}>
        <form.AppField name="amount">
          {(field) => (
            <field.Text label={t('payments.amountIn', { currency })} inputMode="decimal" className="flex-1" />
          )}
        </form.AppField>
        <form.AppField name="paidAt">{() => <PaidOnField />}</form.AppField>
      </SideBySide>
      <SideBySide needs={360}>
        <form.AppField name="typeId">
          {(field) => (
            <field.Picker
              label={t('documents.line.type')}
              options={activeTypes.map((type) => ({
                ...namedOption(type),
                leading: <IconTile name={type.icon} tone={type.colour} />,
              }))}
              className="flex-1"
            />
          )}
        </form.AppField>
        <form.AppField name="deptId">
          {(field) => (
            <field.Picker
              label={t('trips.department')}
              options={activeDepartments.map(namedOption)}
              recentKey={`departments ${companyId}`}
              className="flex-1"
            />
          )}
        </form.AppField>
      </SideBySide>
      {projects.length + trips.length > 0 && (
        <SideBySide needs={360}>
          {projects.length > 0 && (
            <form.AppField name="projectId">
              {(field) => (
                <field.Picker
                  {...optional('projectId')}
                  label={t('trips.project')}
                  options={projects.map(namedOption)}
                />
              )}
            </form.AppField>
          )}
          {trips.length > 0 && (
            <form.AppField name="travelRequestId">
              {(field) => (
                <field.Picker
                  {...optional('travelRequestId')}
                  label={t('documents.kinds.travel_request')}
                  options={trips.map(({ id, title, number, applicantId }) => ({
                    value: id,
                    label: title,
                    subtitle: `${number} · ${nameOf(applicantId)}`,
                  }))}
                />
              )}
            </form.AppField>
          )}
        </SideBySide>
      )}
      <SideBySide needs={360}>
        <form.AppField name="invoiceNo">{() => <InvoiceNoField className="flex-1" />}</form.AppField>
        {typeOf(values.typeId)?.taxDeductible && (
          <form.AppField name="taxAmount">
            {(field) => (
              <field.Text
                label={t('documents.line.tax')}
                placeholder={t('common.none')}
                inputMode="decimal"
                className="flex-1"
              />
            )}
          </form.AppField>
        )}
      </SideBySide>
      <form.AppField name="receipts">{() => <FilesField label={t('vendors.addInvoice')} />}</form.AppField>
      <form.AppField name="method">{() => <MethodField />}</form.AppField>
      {values.method === 'transfer' && (
        <form.AppField name="payingAccountId">{() => <PayingAccountField />}</form.AppField>
      )}
      <form.AppField name="note">{() => <NoteField />}</form.AppField>
    </FormSheet>
  );
}
