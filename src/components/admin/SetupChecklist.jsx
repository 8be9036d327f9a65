import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";
import { useDeviceSettings } from "../../hooks/useDeviceSettings";
import { useDisplays } from "../../hooks/useDisplays";
import { useSession } from "../../hooks/useSession";
import Button from "../Button";
import Card from "../Card";
import IconTile from "../IconTile";
import ListRow from "../ListRow";
import ProgressBar from "../ProgressBar";

const STEPS = [
  {
    title: "Add a department",
    subtitle: "Each has its own numbers and counters.",
    icon: "business-outline",
    routeName: "DepartmentForm",
  },
  {
    title: "Pair a display",
    subtitle: "Open Callboard on the TV and choose “Set up as display”.",
    icon: "tv-outline",
    routeName: "DisplayForm",
  },
  { title: "Issue a token", subtitle: "Then call it from Counter.", icon: "ticket-outline", routeName: "Issue" },
];

/** The first steps of a new company. It disappears when they are done, or when a company with no TV hides it. */
export default function SetupChecklist({ hasDepartment }) {
  const navigation = useNavigation();
  const { company } = useSession();
  const { displays, isLoading, error } = useDisplays();
  const { settings, updateSettings } = useDeviceSettings();

  const isDoneByIndex = [hasDepartment, displays.length > 0, company.hasIssuedToken];
  const doneCount = isDoneByIndex.filter(Boolean).length;
  const isFinished = doneCount === STEPS.length || settings.hiddenChecklistCompanyId === company.id;
  if (hasDepartment && (isFinished || isLoading || error)) return null;

  const nextStep = STEPS[isDoneByIndex.indexOf(false)];
  const progressLabel = `${doneCount} of ${STEPS.length} done`;

  function renderStep({ title, subtitle, icon, routeName }, index) {
    const isDone = isDoneByIndex[index];
    const isShortcut = !isDone && title !== nextStep.title && hasDepartment;
    return (
      <ListRow
        key={title}
        leading={<IconTile icon={isDone ? "checkmark" : icon} tone={isDone ? "success" : undefined} />}
        title={title}
        titleTone={isDone ? "muted" : undefined}
        subtitle={isDone ? "Done" : subtitle}
        isCompact
        onPress={isShortcut ? () => navigation.navigate(routeName) : undefined}
      />
    );
  }

  return (
    <Card title="Get your queue running" detail={progressLabel}>
      <ProgressBar fraction={doneCount / STEPS.length} label={progressLabel} />
      <View>{STEPS.map(renderStep)}</View>
      <Button variant="accent" label={nextStep.title} onPress={() => navigation.navigate(nextStep.routeName)} />
      {hasDepartment && company.hasIssuedToken && (
        <Button
          variant="text"
          label="Hide this list"
          onPress={() => updateSettings({ hiddenChecklistCompanyId: company.id })}
        />
      )}
    </Card>
  );
}
