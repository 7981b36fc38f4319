import avocado from '@iconify-icons/fluent-emoji-flat/avocado';
import beerMug from '@iconify-icons/fluent-emoji-flat/beer-mug';
import broccoli from '@iconify-icons/fluent-emoji-flat/broccoli';
import carrot from '@iconify-icons/fluent-emoji-flat/carrot';
import cheeseWedge from '@iconify-icons/fluent-emoji-flat/cheese-wedge';
import circusTent from '@iconify-icons/fluent-emoji-flat/circus-tent';
import construction from '@iconify-icons/fluent-emoji-flat/construction';
import cookie from '@iconify-icons/fluent-emoji-flat/cookie';
import croissant from '@iconify-icons/fluent-emoji-flat/croissant';
import cupWithStraw from '@iconify-icons/fluent-emoji-flat/cup-with-straw';
import deliveryTruck from '@iconify-icons/fluent-emoji-flat/delivery-truck';
import doughnut from '@iconify-icons/fluent-emoji-flat/doughnut';
import dumpling from '@iconify-icons/fluent-emoji-flat/dumpling';
import envelope from '@iconify-icons/fluent-emoji-flat/envelope';
import forkAndKnifeWithPlate from '@iconify-icons/fluent-emoji-flat/fork-and-knife-with-plate';
import frenchFries from '@iconify-icons/fluent-emoji-flat/french-fries';
import greenSalad from '@iconify-icons/fluent-emoji-flat/green-salad';
import hamburger from '@iconify-icons/fluent-emoji-flat/hamburger';
import hotBeverage from '@iconify-icons/fluent-emoji-flat/hot-beverage';
import hotPepper from '@iconify-icons/fluent-emoji-flat/hot-pepper';
import key from '@iconify-icons/fluent-emoji-flat/key';
import magnifyingGlassTiltedLeft from '@iconify-icons/fluent-emoji-flat/magnifying-glass-tilted-left';
import meatOnBone from '@iconify-icons/fluent-emoji-flat/meat-on-bone';
import newspaper from '@iconify-icons/fluent-emoji-flat/newspaper';
import pizza from '@iconify-icons/fluent-emoji-flat/pizza';
import pretzel from '@iconify-icons/fluent-emoji-flat/pretzel';
import redHeart from '@iconify-icons/fluent-emoji-flat/red-heart';
import sandwich from '@iconify-icons/fluent-emoji-flat/sandwich';
import satelliteAntenna from '@iconify-icons/fluent-emoji-flat/satellite-antenna';
import softIceCream from '@iconify-icons/fluent-emoji-flat/soft-ice-cream';
import spiralCalendar from '@iconify-icons/fluent-emoji-flat/spiral-calendar';
import steamingBowl from '@iconify-icons/fluent-emoji-flat/steaming-bowl';
import sushi from '@iconify-icons/fluent-emoji-flat/sushi';
import taco from '@iconify-icons/fluent-emoji-flat/taco';
import tomato from '@iconify-icons/fluent-emoji-flat/tomato';
import tropicalDrink from '@iconify-icons/fluent-emoji-flat/tropical-drink';
import worldMap from '@iconify-icons/fluent-emoji-flat/world-map';

/** Fluent Emoji (MIT, Microsoft). */
export const ILLUSTRATIONS = {
  avocado,
  beerMug,
  broccoli,
  carrot,
  cheeseWedge,
  circusTent,
  construction,
  cookie,
  croissant,
  cupWithStraw,
  deliveryTruck,
  doughnut,
  dumpling,
  envelope,
  forkAndKnifeWithPlate,
  frenchFries,
  greenSalad,
  hamburger,
  hotBeverage,
  hotPepper,
  key,
  magnifyingGlassTiltedLeft,
  meatOnBone,
  newspaper,
  pizza,
  pretzel,
  redHeart,
  sandwich,
  satelliteAntenna,
  softIceCream,
  spiralCalendar,
  steamingBowl,
  sushi,
  taco,
  tomato,
  tropicalDrink,
  worldMap,
};

export type IllustrationName = keyof typeof ILLUSTRATIONS;
