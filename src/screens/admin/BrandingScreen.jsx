import BrandingForm from "../../components/admin/BrandingForm";
import Button from "../../components/Button";
import Card from "../../components/Card";
import DisplayPreview from "../../components/display/DisplayPreview";
import Notice from "../../components/Notice";
import Screen from "../../components/Screen";
import Text from "../../components/Text";
import { useBrand } from "../../hooks/useBrand";
import { usePlan } from "../../hooks/usePlan";
import { useSession } from "../../hooks/useSession";
import { deriveBrandColors } from "../../lib/brandColors";
import { brandSwatches } from "../../styles/admin/brandSwatches";

const EXAMPLE_COLORS = deriveBrandColors({
  primaryColor: brandSwatches.primary.Navy,
  accentColor: brandSwatches.accent.Yellow,
});

export default function BrandingScreen({ navigation }) {
  const { company } = useSession();
  const { isPro } = usePlan();
  const brand = useBrand();
  if (isPro) return <BrandingForm />;

  const openPlan = () => navigation.navigate("Plan", { limit: "branding" });
  return (
    <Screen
      title="Branding"
      subtitle={company.name}
      footer={<Button variant="accent" icon="star" label="See the Pro plan" onPress={openPlan} />}
    >
      {company.plan === "pro" && (
        <Notice tone="readOnly" title="Pro has ended" message="Your branding is kept, and comes back when you renew." />
      )}
      <Card>
        <Text variant="heading" role="heading">
          Make Callboard your own
        </Text>
        <Text tone="secondary">
          With Pro, your logo and colors appear on every display and in the app, and each ticket carries your logo,
          header and footer.
        </Text>
        <DisplayPreview brand={{ ...brand, colors: EXAMPLE_COLORS }} />
        <Text variant="caption" tone="muted" isCentered>
          A display in example colors
        </Text>
      </Card>
    </Screen>
  );
}
