import { useNavigation } from "@react-navigation/native";
import { useToast } from "react-native-toast-notifications";
import { SIZE_LIMITS } from "../../../domain/limits";
import { addDisplaySchema, updateDisplaySchema } from "../../../domain/schemas/display";
import { useActionForm } from "../../hooks/useActionForm";
import { useCloseScreen } from "../../hooks/useCloseScreen";
import { usePlan } from "../../hooks/usePlan";
import { useRuntime } from "../../hooks/useRuntime";
import Button from "../Button";
import Card from "../Card";
import FormError from "../FormError";
import FormField from "../FormField";
import Notice from "../Notice";
import Screen from "../Screen";
import UnsavedChangesGuard from "../UnsavedChangesGuard";
import DisplayFields from "./DisplayFields";
import PairingCodeField from "./PairingCodeField";

function getDefaultValues({ mode, display, displayCount, departments }) {
  if (mode === "add") {
    return {
      pairingCode: "",
      name: displayCount === 0 ? "Waiting room" : `Display ${displayCount + 1}`,
      departmentIds: departments.slice(0, SIZE_LIMITS.departmentsPerDisplay).map(({ id }) => id),
      layout: "split",
      isSpeechEnabled: false,
      message: "",
    };
  }
  const { id, name, departmentIds, layout, isSpeechEnabled, message } = display;
  const settings = { name, departmentIds, layout, isSpeechEnabled, message };
  return mode === "edit" ? { ...settings, displayId: id } : { ...settings, pairingCode: "", replacesDisplayId: id };
}

/** `mode` is "add", or "edit" or "replace" with the existing `display`. */
export default function DisplayForm({ mode, title, display, displayCount, departments }) {
  const navigation = useNavigation();
  const closeScreen = useCloseScreen();
  const toast = useToast();
  const { api } = useRuntime();
  const { isCovered } = usePlan();
  const isPairing = mode !== "edit";
  const isReadOnly = mode === "edit" && !isCovered("displays", display.id);

  async function saveDisplay(values) {
    // A department that was deleted while the form was open has no chip left to clear.
    const departmentIds = values.departmentIds.filter((departmentId) =>
      departments.some(({ id }) => id === departmentId),
    );
    const saveAction = isPairing ? api.company.addDisplay : api.company.updateDisplay;
    await saveAction({ ...values, departmentIds });
    toast.show(`${values.name} was ${isPairing ? "paired" : "saved"}.`, { type: "success" });
    closeScreen();
  }

  const form = useActionForm({
    schema: isPairing ? addDisplaySchema : updateDisplaySchema,
    defaultValues: getDefaultValues({ mode, display, displayCount, departments }),
    onSubmit: saveDisplay,
  });

  const footer = (
    <>
      <FormError form={form} />
      <Button
        variant="accent"
        label={isPairing ? "Pair display" : "Save display"}
        isLoading={form.isSubmitting}
        onPress={form.submit}
      />
    </>
  );
  return (
    <Screen title={title} subtitle={display?.name} footer={!isReadOnly && footer}>
      {isReadOnly && (
        <Notice
          tone="readOnly"
          title="Read-only on the Free plan"
          message="Unpair the displays listed before it, or get Pro, to use it again."
          actionLabel="See plans"
          onAction={() => navigation.navigate("Plan", { limit: "displays" })}
        />
      )}
      {mode === "replace" && (
        <Notice message="The new screen takes over these settings, and the old one is unpaired." />
      )}
      {isPairing && (
        <Card>
          <FormField form={form} name="pairingCode" component={PairingCodeField} />
        </Card>
      )}
      <DisplayFields form={form} isDisabled={isReadOnly} />
      <UnsavedChangesGuard hasUnsavedChanges={form.hasUnsavedChanges} />
    </Screen>
  );
}
