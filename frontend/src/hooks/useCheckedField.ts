import { useState } from "react";
import { type ZodType } from "zod";

interface CheckedField {
  /** Props for a TextField. */
  field: {
    value: string;
    error: string | undefined;
    onChangeText: (text: string) => void;
    onSubmitEditing: () => void;
  };
  submit: () => void;
}

/** A one-field form, checked on submit by the schema that the server uses. */
export function useCheckedField(
  schema: ZodType<string>,
  onValid: (value: string) => void,
  initialValue = "",
): CheckedField {
  const [value, setValue] = useState(initialValue);
  const [error, setError] = useState<string>();

  function onChangeText(text: string): void {
    setValue(text);
    setError(undefined);
  }

  function submit(): void {
    const checked = schema.safeParse(value);
    setError(checked.error?.issues[0]?.message);
    if (checked.success) onValid(checked.data);
  }

  return {
    field: { value, error, onChangeText, onSubmitEditing: submit },
    submit,
  };
}
