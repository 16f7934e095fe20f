import { useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useDoorNames } from '../../hooks/doorNames.js';
import { useTextScale } from '../../hooks/layout.js';
import { Frame, SearchBox } from '../global/index.js';
import DoorFooter from './DoorFooter.jsx';
import DoorHero from './DoorHero.jsx';
import DoorPanels from './DoorPanels.jsx';
import NameFilter from './NameFilter.jsx';
import NameGrid from './NameGrid.jsx';
import RefusedTaps from './RefusedTaps.jsx';
import UpdateNames from './UpdateNames.jsx';

const WIDE_FROM = 740;
const PANELS_WIDTH = 320;

/** The names and the panels: side by side on a tablet, and in turn on a phone. */
function OpenDoor({ event, isCutOff }) {
  const { width } = useWindowDimensions();
  const textScale = useTextScale();
  const { names, isNewSearch, search, only, narrow } = useDoorNames(event.id);
  const [turned, setTurned] = useState(false);
  const wide = width >= WIDE_FROM * textScale;
  const unlessTurned = turned && !wide ? 'hidden' : '';
  const filter = (
    <NameFilter eventId={event.id} only={only} onChange={narrow} />
  );

  return (
    <Frame
      tellsOffline={false}
      footer={
        !wide && <DoorFooter event={event} turned={turned} onTurn={setTurned} />
      }
    >
      {/* In a low window, or in large text, this leaves the names their room. */}
      <ScrollView
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        className="max-h-[35%] shrink-0 grow-0"
        contentContainerClassName="px-3 pt-3"
      >
        <DoorHero event={event} wide={wide} isCutOff={isCutOff} />
      </ScrollView>
      <View className="flex-1 flex-row">
        <View className={`flex-1 ${unlessTurned}`}>
          <View className="flex-row flex-wrap items-center gap-2 px-3 pb-1.5 pt-3">
            <View className="shrink grow basis-64">
              <SearchBox onSearch={search} />
            </View>
            {wide && filter}
          </View>
          <NameGrid
            event={event}
            names={names}
            isNewSearch={isNewSearch}
            width={(wide ? width - PANELS_WIDTH : width) / textScale}
            header={
              <>
                <RefusedTaps eventId={event.id} />
                {!wide && filter}
              </>
            }
            footer={
              only && (
                <UpdateNames eventId={event.id} only={only} onChange={narrow} />
              )
            }
            isEveryoneHere={only?.length === 0}
          />
        </View>
        {(wide || turned) && (
          <View style={{ width: wide ? PANELS_WIDTH : '100%' }}>
            <ScrollView
              tabIndex={0}
              keyboardShouldPersistTaps="handled"
              contentContainerClassName={`gap-3 py-3 pr-3 ${wide ? '' : 'pl-3'}`}
            >
              <DoorPanels event={event} />
            </ScrollView>
          </View>
        )}
      </View>
    </Frame>
  );
}

export default OpenDoor;
