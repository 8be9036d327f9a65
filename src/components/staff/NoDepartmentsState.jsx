import { useNavigation } from "@react-navigation/native";
import { isAdmin } from "../../../domain/members";
import { useSession } from "../../hooks/useSession";
import EmptyState from "../EmptyState";

/** The empty state of a screen that needs a department. Only an admin can act on it. */
export default function NoDepartmentsState({ title, adminMessage }) {
  const navigation = useNavigation();
  const { member } = useSession();
  const nextStepProps = isAdmin(member)
    ? { message: adminMessage, actionLabel: "Open Departments", onAction: () => navigation.navigate("Departments") }
    : { message: "Ask an admin to add you to a department that is in use." };
  return <EmptyState icon="business-outline" title={title} {...nextStepProps} />;
}
