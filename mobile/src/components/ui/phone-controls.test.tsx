import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { useState } from "react";
import { FlatList, Modal, Platform, StyleSheet } from "react-native";
import { SafeAreaInsetsContext } from "react-native-safe-area-context";
import { forgetLastTap } from "@/lib/double-tap";
import { toast } from "@/lib/toast";
import { BottomSheet } from "./BottomSheet";
import { Button } from "./Button";
import { askFirst, ConfirmSheetHost } from "./ConfirmSheet";
import { MomentInput } from "./MomentInput";
import { Select } from "./Select";
import { ToastHost } from "./ToastHost";
import { Touchable } from "./Touchable";

const isIos = Platform.OS === "ios";
const BARS = { top: 47, bottom: 34, left: 0, right: 0 };

const wrapper = ({ children }) => <SafeAreaInsetsContext value={BARS}>{children}</SafeAreaInsetsContext>;
const passTime = (milliseconds) => act(() => jest.advanceTimersByTimeAsync(milliseconds));
const press = (name, event) => fireEvent.press(screen.getByRole("button", { name }), event);
const openModals = () => screen.UNSAFE_queryAllByType(Modal).filter(({ props }) => props.visible);

beforeEach(() => void jest.useFakeTimers());

describe("a Select's list", () => {
  async function openList(typeYourOwn) {
    const onChange = jest.fn();
    const options = [{ value: "north", label: "North" }];
    render(<Select label="Field" {...{ options, onChange, typeYourOwn }} />, { wrapper });
    press("Field: Choose");
    await passTime(0);
    return onChange;
  }

  test("keeps clear of the system bars, and closes on a choice", async () => {
    const onChange = await openList();
    const { marginTop, paddingBottom } = StyleSheet.flatten(openModals()[0].props.children.props.style);
    // iOS pads for the home bar by itself.
    expect([marginTop, paddingBottom]).toEqual([BARS.top, isIos ? undefined : BARS.bottom]);
    expect(screen.queryByText("Select an item")).toBeNull();
    press("North");
    expect([onChange.mock.calls, openModals()]).toEqual([[["north"]], []]);
  });

  test("takes what was typed, with the keyboard still open", async () => {
    const onChange = await openList("Type a field");
    fireEvent.changeText(screen.getByLabelText("Type a field"), "Park 2");
    expect(screen.UNSAFE_getByType(FlatList).props.keyboardShouldPersistTaps).toBe("handled");
    press("Use “Park 2”");
    expect(onChange.mock.calls).toEqual([["Park 2"]]);
  });

  test("closes on Android's Back with nothing chosen", async () => {
    const onChange = await openList();
    fireEvent(openModals()[0], "requestClose");
    expect([onChange.mock.calls, openModals()]).toEqual([[], []]);
  });
});

describe.each([
  ["time", "09:30", "17:05"],
  ["date", "2027-01-10", "2027-03-14"],
])("the %s picker", (mode, value, picked) => {
  const onChange = jest.fn();
  const input = () => <MomentInput {...{ mode, value }} label="Start" onChange={(next) => onChange(next)} />;
  const picker = () =>
    isIos ? screen.UNSAFE_getByType("DateTimePicker").props : DateTimePickerAndroid.open.mock.lastCall[0];

  beforeEach(() => {
    jest.clearAllMocks();
    render(input());
    if (!isIos) press(/^Start/);
  });

  test("is left alone by a redraw, and gives what was set in the device's zone", () => {
    const shown = picker().value;
    jest.advanceTimersByTime(1500);
    screen.rerender(input());
    expect(picker().value).toEqual(shown);
    // On Android the component opens the dialog anew whenever it is given another `onChange`.
    expect(screen.UNSAFE_queryAllByType("DateTimePicker")).toHaveLength(isIos ? 1 : 0);
    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(isIos ? 0 : 1);
    picker().onChange({ type: "set" }, new Date(2027, 2, 14, 17, 5));
    expect(onChange.mock.calls).toEqual([[picked]]);
  });

  test("changes nothing when it is dismissed", () => {
    picker().onChange({ type: "dismissed" }, picker().value);
    expect(onChange).not.toHaveBeenCalled();
  });
});

describe("a question asked from a sheet", () => {
  const IOS_FADE_MS = 350;
  const titles = () => openModals().map(({ props }) => props["aria-label"]);

  function Roster({ closesFirst, onYes }) {
    const [isOpen, setOpen] = useState(true);
    function ask() {
      setOpen(!closesFirst);
      askFirst({ title: "Remove Max?", text: "Their stats stay.", yes: "Remove player", onYes });
    }
    return (
      <>
        {isOpen && (
          <BottomSheet title="Max" onClose={() => setOpen(false)}>
            <Button label="Remove from team" onPress={ask} />
          </BottomSheet>
        )}
        <ConfirmSheetHost />
      </>
    );
  }

  async function askFromSheet(closesFirst) {
    const onYes = jest.fn();
    render(<Roster {...{ closesFirst, onYes }} />, { wrapper });
    await passTime(1000);
    press("Remove from team");
    return onYes;
  }

  /** iOS shows nothing while the last modal fades. Android goes straight on. */
  async function expectAfterFade(expected) {
    await passTime(IOS_FADE_MS);
    expect(titles()).toEqual(isIos ? [] : expected);
    await passTime(IOS_FADE_MS);
    expect(titles()).toEqual(expected);
  }

  test("that closes in the same tick is shown once the sheet has gone", async () => {
    const onYes = await askFromSheet(true);
    await expectAfterFade(["Remove Max?"]);
    press("Remove player");
    await expectAfterFade([]);
    expect(onYes).toHaveBeenCalledTimes(1);
  });

  test("that stays open is shown, and a no returns to the sheet", async () => {
    const onYes = await askFromSheet(false);
    await expectAfterFade(isIos ? ["Remove Max?"] : ["Max", "Remove Max?"]);
    press("Not now");
    await expectAfterFade(["Max"]);
    expect(onYes).not.toHaveBeenCalled();
  });
});

test("a toast outlasts the sheet that it was raised on, but only while it is up", async () => {
  const page = (hasSheet) => (
    <>
      <ToastHost />
      {hasSheet && <BottomSheet title="Max" onClose={jest.fn()} />}
    </>
  );
  async function closeSheetAfter(milliseconds) {
    screen.rerender(page(true));
    await passTime(1000);
    act(() => void toast("good", "Saved"));
    await passTime(milliseconds);
    screen.rerender(page(false));
    await passTime(100);
    return screen.queryAllByText("Saved").length;
  }
  render(page(false), { wrapper });
  expect([await closeSheetAfter(10_000), await closeSheetAfter(0)]).toEqual([0, 1]);
});

describe("after a tap, a second", () => {
  const touch = (timestamp, distance) => ({ nativeEvent: { timestamp, pageX: 100 + distance, pageY: 300 } });

  test.each([
    ["on the same control is dropped", "Sack", "Sack", touch(120, 0), false],
    ["on what came up under the finger is dropped", "Sack", "Undo", touch(349, 23), false],
    ["in the same place counts once 350 ms have passed", "Sack", "Undo", touch(350, 0), true],
    ["counts at once if it is 24 px away", "Sack", "Undo", touch(120, 24), true],
    ["counts on a keypad's same digit", "1", "1", touch(120, 0), true],
    ["is dropped on a digit that came up under the finger", "Sack", "1", touch(120, 0), false],
    ["counts from a screen reader, which names no place", "Sack", "Undo", { nativeEvent: {} }, true],
  ])("%s", (_, first, second, event, counts) => {
    forgetLastTap();
    const pressed = [];
    const control = (name) => (
      <Touchable
        key={name}
        role="button"
        aria-label={name}
        repeatable={name === "1"}
        onPress={() => pressed.push(name)}
      />
    );
    render(<>{["Sack", "Undo", "1"].map(control)}</>);
    press(first, touch(0, 0));
    press(second, event);
    expect(pressed).toEqual(counts ? [first, second] : [first]);
  });
});
