import { View } from "react-native";
import { useToast } from "react-native-toast-notifications";
import { MAX_TICKET_TEXT_LENGTH } from "../../../domain/branding";
import { updateBrandingSchema } from "../../../domain/schemas/branding";
import { useActionForm } from "../../hooks/useActionForm";
import { useConnection } from "../../hooks/useConnection";
import { useDraftBrand } from "../../hooks/useDraftBrand";
import { useRuntime } from "../../hooks/useRuntime";
import { useSession } from "../../hooks/useSession";
import { styles } from "../../styles/admin/BrandingForm.styles";
import { brandSwatches } from "../../styles/admin/brandSwatches";
import Button from "../Button";
import Card from "../Card";
import Columns from "../Columns";
import DisplayPreview from "../display/DisplayPreview";
import FormError from "../FormError";
import FormField from "../FormField";
import TicketPreview from "../printing/TicketPreview";
import Screen from "../Screen";
import UnsavedChangesGuard from "../UnsavedChangesGuard";
import ColorField from "./ColorField";
import LogoField from "./LogoField";

const TICKET_TEXT_HINT = `Optional, up to ${MAX_TICKET_TEXT_LENGTH} characters.`;

export default function BrandingForm() {
  const { api } = useRuntime();
  const { name, primaryColor, accentColor, ticketHeader, ticketFooter } = useSession().company;
  const { isOnline } = useConnection();
  const toast = useToast();

  const form = useActionForm({
    schema: updateBrandingSchema,
    // logoUrl stays undefined until the admin changes the logo, so that saving does not upload the current one.
    defaultValues: { primaryColor, accentColor, ticketHeader, ticketFooter, logoUrl: undefined },
    async onSubmit(values) {
      await api.company.updateBranding(values);
      toast.show("Branding saved", { type: "success" });
    },
  });
  const { brand, unsavedLogoUrl } = useDraftBrand(form);

  const footer = (
    <>
      <FormError form={form} />
      <Button
        variant="accent"
        label="Save branding"
        isLoading={form.isSubmitting}
        isDisabled={!isOnline}
        onPress={form.submit}
        style={styles.saveButton}
      />
    </>
  );

  return (
    <Screen title="Branding" subtitle={name} isWide footer={footer}>
      <Columns
        left={
          <>
            <Card title="Logo">
              <FormField form={form} name="logoUrl" component={LogoField} value={brand.logoUrl} />
            </Card>
            <Card title="Colors" detail="Display preview">
              <DisplayPreview brand={brand} />
              <FormField
                form={form}
                name="primaryColor"
                component={ColorField}
                label="Primary color"
                hint="The background, darkened to keep text readable."
                swatches={brandSwatches.primary}
              />
              <FormField
                form={form}
                name="accentColor"
                component={ColorField}
                label="Accent color"
                hint="Highlights the number being called."
                swatches={brandSwatches.accent}
              />
            </Card>
          </>
        }
        right={
          <Card title="Ticket" detail="58 mm preview">
            <FormField
              form={form}
              name="ticketHeader"
              label="Ticket header"
              placeholder="Welcome"
              hint={TICKET_TEXT_HINT}
            />
            <FormField
              form={form}
              name="ticketFooter"
              label="Ticket footer"
              placeholder="Thank you for waiting"
              hint={TICKET_TEXT_HINT}
            />
            <View style={styles.ticketBackdrop}>
              <TicketPreview brand={brand} unsavedLogoUrl={unsavedLogoUrl} widthMm={58} />
            </View>
          </Card>
        }
      />
      <UnsavedChangesGuard hasUnsavedChanges={form.hasUnsavedChanges} />
    </Screen>
  );
}
