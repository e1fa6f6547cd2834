import "./src/navigation/before-router";
import "expo-router/entry";
