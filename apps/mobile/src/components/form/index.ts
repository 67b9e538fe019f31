import {
  type AnyFieldMeta,
  type AnyFormApi,
  createFormHook,
  revalidateLogic,
  type StandardSchemaV1,
} from '@tanstack/react-form';
import { z } from 'zod';
import { fieldContext, formContext, revealField } from './bound-field';
import { BoundDate, BoundMultiPicker, BoundPicker, BoundSwitch, BoundText, FormRefusal, SubmitButton } from './fields';
import { messageOfIssue } from './messages';

export { revealField, useBoundField } from './bound-field';
export { useRefusalReason } from './use-refusal-reason';

z.config({ customError: messageOfIssue });

const { useAppForm } = createFormHook({
  fieldContext,
  formContext,
  fieldComponents: {
    Text: BoundText,
    Date: BoundDate,
    Picker: BoundPicker,
    MultiPicker: BoundMultiPicker,
    Switch: BoundSwitch,
  },
  formComponents: { Submit: SubmitButton, Refusal: FormRefusal },
});

/** Why a submission was turned down, in the user's words, and the field at fault if there is one. */
export type FormRefusalReason = { message: string; field?: string };

type FormOptions<Values, Output> = {
  schema: z.ZodType<Output, Values>;
  defaultValues: NoInfer<Values>;
  /** Gets the schema's output. `refuse` shows a message at its field and goes there, or else in `form.Refusal`. */
  onSubmit: (output: Output, refuse: (reason: FormRefusalReason) => void) => unknown;
  /** Runs after each change, such as to keep a draft. */
  onChange?: (values: Values) => void;
};

/** A form is checked on its first submission, and on each change from then on. */
export function useForm<Values, Output>({ schema, defaultValues, onSubmit, onChange }: FormOptions<Values, Output>) {
  const validator: StandardSchemaV1<Values, unknown> = schema;
  return useAppForm({
    defaultValues,
    validationLogic: revalidateLogic(),
    // A refusal is kept as a submit error, so a submit validator that passes is what clears it for the next try.
    validators: { onDynamic: validator, onSubmit: (): unknown => undefined },
    canSubmitWhenInvalid: true,
    listeners: { onChange: ({ formApi }) => onChange?.(formApi.state.values) },
    onSubmit: ({ value, formApi }) => onSubmit(schema.parse(value), (reason) => refuse(formApi, reason)),
    onSubmitInvalid({ formApi }) {
      const fields = Object.entries<AnyFieldMeta | undefined>(formApi.state.fieldMeta);
      fields.some(([name, meta]) => meta?.errors.length && revealField(formApi.formId, name));
    },
  });
}

/** Shows a refusal at its field and goes there. One that names no field on the screen shows in `form.Refusal`. */
export function refuse(form: Pick<AnyFormApi, 'formId' | 'setErrorMap'>, { message, field }: FormRefusalReason) {
  const atField = field !== undefined && revealField(form.formId, field);
  form.setErrorMap({ onSubmit: atField ? { fields: { [field]: message } } : { form: message, fields: {} } });
}
