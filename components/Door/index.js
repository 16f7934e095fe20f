export { default as CertificateButton } from './CertificateButton.jsx';
export { default as DoorButton } from './DoorButton.jsx';
export { default as DoorDuty } from './DoorDuty.jsx';
export { default as DoorListButton } from './DoorListButton.jsx';
export { default as LostTaps } from './LostTaps.jsx';
export { default as OpenDoor } from './OpenDoor.jsx';
export { default as RefusedTaps } from './RefusedTaps.jsx';
