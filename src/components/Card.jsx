import { View } from "react-native";
import { styles } from "../styles/Card.styles";
import Section from "./Section";
import Touchable from "./Touchable";

export default function Card({ title, detail, style, children, ...containerProps }) {
  const Container = containerProps.onPress ? Touchable : View;
  return (
    <Container style={[styles.card, style]} {...containerProps}>
      {Boolean(title) && <Section title={title} detail={detail} />}
      {children}
    </Container>
  );
}
