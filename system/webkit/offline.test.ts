import { expect, onTestFinished, test } from "vitest";
import { findWebKit } from "../../scripts/programs.mjs";
import { PASSWORD } from "../../server/src/api-client/api-user";
import { smallLeague } from "../../server/src/testing/small-league";
import { openBadLink } from "../support/bad-link";
import { builtServer } from "../support/built-server";
import { openWebKit } from "./driver";

test.skipIf(!findWebKit())(
  "in WebKit a referee signs in, records and reloads offline, and the game arrives",
  async () => {
    const server = await builtServer();
    const { referee, newGame } = await smallLeague(server);
    const [game, link, browser] = [await newGame(), await openBadLink(server.origin), await openWebKit()];
    onTestFinished(link.close);

    await browser.goTo(`${link.origin}/referee`);
    await browser.type("Email", referee.email);
    await browser.type("Password", PASSWORD);
    await browser.press("Sign in");
    await browser.see("Ready offline");

    link.set("down");
    await browser.press("Hawks v Owls", "All present, Hawks", "All present, Owls", "Start game");
    await browser.press("Touchdown", "#7 Max Hawk", "Extra point 1", "#8 Mia Hawk");
    await browser.see("Offline – 2 plays pending");
    await browser.reload();
    await browser.see("Offline – 2 plays pending");
    await browser.press("Safety", "#7 Ole Owl", "Submit final", "Submit sheet");
    await browser.see("Saved on this phone, not sent yet");

    link.set("up");
    await browser.see("The server has the sheet");
    expect(await game.sheet()).toMatchObject({ state: "submitted", homeScore: 7, awayScore: 2 });
  },
);
