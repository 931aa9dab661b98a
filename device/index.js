import about from './about';
import arrivals from './arrivals';
import clipboard from './clipboard';
import engine from './engine';
import files from './files';
import keystore from './keystore';
import lifecycle from './lifecycle';
import vaultFlag from './vault_flag';
import photos from './photos';
import picker from './files/picker';
import scanner from './scanner';
import screen from './screen';
import share from './share';
import storage from './storage';
import singleInstance from './single_instance';

export default {
    about,
    arrivals,
    clipboard,
    engine,
    files,
    keystore,
    lifecycle,
    vaultFlag,
    photos,
    picker,
    scanner,
    screen,
    share,
    storage,
    singleInstance,
};
