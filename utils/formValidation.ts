import { getIn, setIn, type FormikErrors, type FormikProps } from 'formik';
import type { ZodType } from 'zod';

type TextFieldName<Values> = {
  [Name in keyof Values]: Values[Name] extends string ? Name : never;
}[keyof Values] &
  string;

/** Returns formik's `validate` function for a zod schema. A field keeps its first issue. */
export function createFormValidator<Values>(schema: ZodType) {
  return (values: Values): FormikErrors<Values> => {
    let errors: FormikErrors<Values> = {};
    for (const issue of schema.safeParse(values).error?.issues ?? []) {
      const path = issue.path.join('.');
      if (getIn(errors, path) === undefined) {
        errors = setIn(errors, path, issue.message);
      }
    }
    return errors;
  };
}

/** Returns a field's error once the user has left the field or tried to submit. */
export function getFieldError<Values>(
  form: FormikProps<Values>,
  name: keyof Values & string,
): string | undefined {
  const { touched, error } = form.getFieldMeta(name);
  return touched || form.submitCount > 0 ? error : undefined;
}

/** Returns the props that bind a TextField, PasswordField or PriceField to a formik value. */
export function getTextFieldProps<Values>(form: FormikProps<Values>, name: TextFieldName<Values>) {
  return {
    value: form.getFieldMeta<string>(name).value,
    error: getFieldError(form, name),
    onChangeText: (text: string) => void form.setFieldValue(name, text),
    onBlur: () => void form.setFieldTouched(name),
  };
}
