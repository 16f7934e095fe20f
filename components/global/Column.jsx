import RoomyBox from './RoomyBox.jsx';

const shares = {
  half: 'grow basis-[20.5rem]',
  main: 'grow-[2] basis-[22rem]',
  most: 'grow-[12] basis-[38rem]',
};

function Column({ share = 'half', children }) {
  return (
    <RoomyBox className={`shrink gap-3 ${shares[share]}`}>{children}</RoomyBox>
  );
}

export default Column;
