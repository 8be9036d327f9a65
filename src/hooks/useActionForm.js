import { zodResolver } from "@hookform/resolvers/zod";
import { useState } from "react";
import { useForm } from "react-hook-form";
import { useAction } from "./useAction";
import { useSession } from "./useSession";

function listFieldErrors({ details }, message) {
  return details?.field ? [[details.field, message]] : Object.entries(details?.fieldErrors ?? {});
}

/**
 * A form for a server action. It validates with the action's `schema`, to which it supplies `companyId`, and passes
 * the parsed values to `onSubmit`. A refusal appears beside its field, or else in `errorMessage`.
 */
export function useActionForm({ schema, defaultValues, onSubmit }) {
  const { companyId } = useSession();
  const [errorMessage, setErrorMessage] = useState(null);
  const form = useForm({
    defaultValues,
    resolver: (values, ...resolverArgs) => zodResolver(schema)({ companyId, ...values }, ...resolverArgs),
  });

  function showError(message, error) {
    const fieldErrors = listFieldErrors(error, message).filter(([name]) => form.getValues(name) !== undefined);
    fieldErrors.forEach(([name, fieldMessage], index) =>
      form.setError(name, { message: fieldMessage }, { shouldFocus: index === 0 }),
    );
    if (fieldErrors.length === 0) setErrorMessage(message);
  }

  async function submitValues(values) {
    await onSubmit(values);
    form.reset(form.getValues());
  }

  const { run: submit, isPending: isSubmitting } = useAction(
    () => {
      setErrorMessage(null);
      return form.handleSubmit(submitValues)();
    },
    { showError },
  );

  // False during submission, so that onSubmit can leave the screen.
  const hasUnsavedChanges = form.formState.isDirty && !isSubmitting;
  return { ...form, submit, isSubmitting, errorMessage, hasUnsavedChanges };
}
