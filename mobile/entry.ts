import "./src/navigation/reopen-game";
import "expo-router/entry";
