import { zodResolver } from "@hookform/resolvers/zod";
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useForm } from "react-hook-form";
import { useToast } from "react-native-toast-notifications";
import { useAction } from "./useAction";
import { useSession } from "./useSession";

function listFieldErrors({ details }, message) {
  return details?.field ? [[details.field, message]] : Object.entries(details?.fieldErrors ?? {});
}

/**
 * A form for a server action. It validates with the action's `schema`, to which it supplies `companyId`, and passes
 * the parsed values to `onSubmit`. A refusal appears beside its field, or else in `errorMessage`; if the user has
 * left the screen, in a toast.
 */
export function useActionForm({ schema, defaultValues, onSubmit }) {
  const navigation = useNavigation();
  const toast = useToast();
  const { companyId } = useSession();
  const [errorMessage, setErrorMessage] = useState(null);
  const form = useForm({
    defaultValues,
    resolver: (values, ...resolverArgs) => zodResolver(schema)({ companyId, ...values }, ...resolverArgs),
  });

  function showError(message, error) {
    if (!navigation.isFocused()) {
      toast.show(`Not saved. ${message}`, { type: "danger" });
      return;
    }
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
